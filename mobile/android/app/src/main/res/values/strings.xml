<resources>
    <string name="app_name">Tackline</string>
</resources>
