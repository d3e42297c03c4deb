<resources>
    <string name="app_name">Worksprig</string>
</resources>
