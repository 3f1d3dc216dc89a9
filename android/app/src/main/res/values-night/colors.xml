<resources>
    <color name="launch_background">#16181C</color>
</resources>
