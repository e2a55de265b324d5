<resources>
    <string name="app_name">Hayamimi</string>
</resources>
