<resources>
    <string name="app_name">Forefeel</string>
</resources>
