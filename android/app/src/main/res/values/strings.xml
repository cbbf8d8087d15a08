<resources>
    <string name="app_name">Tablemate</string>
</resources>
