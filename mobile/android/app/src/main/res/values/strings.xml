<resources>
    <string name="app_name">Trajín</string>
</resources>
