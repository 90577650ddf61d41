<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
  <locale android:name="ar" />
  <locale android:name="en" />
</locale-config>
