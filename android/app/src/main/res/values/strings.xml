<resources>
    <string name="app_name">Koyori</string>
</resources>
