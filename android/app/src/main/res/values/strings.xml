<resources>
    <string name="app_name">Kitscope</string>
</resources>
