<resources>
    <string name="app_name">Himma</string>
</resources>
