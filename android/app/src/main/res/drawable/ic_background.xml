<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#2196F3" android:endColor="#1565C0" />
</shape>
