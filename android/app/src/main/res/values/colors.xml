<resources>
    <color name="brand">#0A6CB4</color>
    <color name="launch_background">#F6F8FB</color>
</resources>
