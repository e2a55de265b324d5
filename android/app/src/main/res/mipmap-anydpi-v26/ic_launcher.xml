<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/ic_background" />
    <foreground android:drawable="@mipmap/ic_foreground" />
    <monochrome android:drawable="@mipmap/ic_foreground" />
</adaptive-icon>
