<resources>
    <string name="app_name">جولة</string>
</resources>
