<resources>
    <string name="app_name">Keychime</string>
</resources>
