<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/chrome" />
    <foreground>
        <inset android:drawable="@drawable/ic_mark" android:inset="31%" />
    </foreground>
</adaptive-icon>
