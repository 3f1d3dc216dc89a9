<resources>
    <string name="app_name">Bobbin</string>
</resources>
