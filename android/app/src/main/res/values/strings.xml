<resources>
    <string name="app_name">Triplicate</string>
</resources>
