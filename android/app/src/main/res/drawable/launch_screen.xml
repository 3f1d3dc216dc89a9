<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/launch_background" />
    <item android:width="96dp" android:height="96dp" android:drawable="@mipmap/ic_launcher" android:gravity="center" />
</layer-list>
