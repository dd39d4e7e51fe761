<resources>
    <string name="app_name">Jawla</string>
</resources>
