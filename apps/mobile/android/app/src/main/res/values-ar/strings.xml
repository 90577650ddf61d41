<resources>
  <string name="app_name">حلقة</string>
</resources>
