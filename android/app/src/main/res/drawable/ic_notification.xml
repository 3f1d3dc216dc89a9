<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M5,3h14M5,21h14M7,8.5l10,-1.5M7,12.7l10,-1.5M7,17l10,-1.5"
        android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.6" />
</vector>
