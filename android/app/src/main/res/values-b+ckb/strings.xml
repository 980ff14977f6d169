<resources>
    <string name="app_name">هیممەت</string>
</resources>
