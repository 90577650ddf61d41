<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="288dp" android:height="288dp" android:viewportWidth="240" android:viewportHeight="240">
  <group android:translateX="70" android:translateY="70">
    <path android:fillColor="#00D9FF" android:pathData="M50 30a20 20 0 0 1 20 20v17a3 3 0 0 1 -3 3H50a20 20 0 0 1 0 -40ZM48.26 89.51a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM23.84 85.64a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM6.36 68.16a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM2.49 43.74a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM13.72 21.72a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM35.74 10.49a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM60.16 14.36a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM77.64 31.84a8 8 0 1 0 16 0a8 8 0 1 0 -16 0ZM81.51 56.26a8 8 0 1 0 16 0a8 8 0 1 0 -16 0Z" />
    <path android:fillColor="#F1F4FA" android:pathData="M68.28 78.28a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z" />
  </group>
</vector>
