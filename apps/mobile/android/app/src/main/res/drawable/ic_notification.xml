<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
  <path android:fillColor="#FFFFFFFF" android:pathData="M39.0,14.0a11,11 0 1,0 22,0a11,11 0 1,0 -22,0Z"/>
  <path android:fillColor="#FFFFFFFF" android:pathData="M72.2,28.3a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0Z"/>
  <path android:fillColor="#FFFFFFFF" android:pathData="M79.5,60.5a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0Z"/>
  <path android:fillColor="#FFFFFFFF" android:pathData="M59.0,86.2a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0Z"/>
  <path android:fillColor="#FFFFFFFF" android:pathData="M26.0,86.2a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0Z"/>
  <path android:fillColor="#FFFFFFFF" android:pathData="M5.5,60.5a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0Z"/>
  <path android:fillColor="#FFFFFFFF" android:pathData="M12.8,28.3a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0Z"/>
  <path android:fillColor="#FFFFFFFF" android:pathData="M50,33a19,19 0 0,1 19,19v15a4,4 0 0,1 -4,4H50a19,19 0 0,1 0,-38Z"/>
</vector>
