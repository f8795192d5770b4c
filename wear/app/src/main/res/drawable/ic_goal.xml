<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M1.5,12 a10.5,10.5 0 1,0 21,0 a10.5,10.5 0 1,0 -21,0 Z M12,8 L12,5 M15.8,10.8 L18.7,9.8 M14.4,15.2 L16.1,17.7 M9.6,15.2 L7.9,17.7 M8.2,10.8 L5.3,9.8"
        android:strokeColor="@color/on_chrome"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.3" />
    <path
        android:fillColor="@color/on_chrome"
        android:pathData="M12,8 L15.8,10.8 L14.4,15.2 L9.6,15.2 L8.2,10.8 Z M12,5.2 L14.7,3.2 L14.7,2.1 L9.3,2.1 L9.3,3.2 Z M18.5,9.9 L21.2,11.8 L22.3,11.5 L20.6,6.4 L19.5,6.7 Z M16,17.5 L15,20.7 L15.7,21.6 L20,18.5 L19.3,17.5 Z M8,17.5 L4.7,17.5 L4,18.5 L8.3,21.6 L9,20.7 Z M5.5,9.9 L4.5,6.7 L3.4,6.4 L1.7,11.5 L2.8,11.8 Z" />
</vector>
