<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3,18 C5,11 11,8 20,8 M16,4 L20,8 L16,12"
        android:strokeColor="@color/on_chrome"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:fillColor="@color/on_chrome"
        android:pathData="M12,18 a3,3 0 1,0 6,0 a3,3 0 1,0 -6,0 Z" />
</vector>
