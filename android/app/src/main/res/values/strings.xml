<resources>
    <string name="app_name">Hitoiki</string>
</resources>
