<resources>
  <string name="app_name">Halaqa</string>
</resources>
