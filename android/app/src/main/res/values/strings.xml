<resources>
    <string name="app_name">Impec</string>
</resources>
