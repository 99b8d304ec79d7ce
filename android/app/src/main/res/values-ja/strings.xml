<resources>
    <string name="app_name">ひといき</string>
</resources>
