<resources>
    <string name="app_name">Goodthru</string>
</resources>
