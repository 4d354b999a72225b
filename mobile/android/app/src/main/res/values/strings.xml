<resources>
    <string name="app_name">Trajin</string>
</resources>
