<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:pathData="M26.5,23.5h37M26.5,72.5h37"
            android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="9" />
        <path android:pathData="M31,38l28,-4M31,46.5l28,-4M31,55l28,-4"
            android:strokeColor="#F5B942" android:strokeLineCap="round" android:strokeWidth="6" />
        <path android:pathData="M31,63l28,-4c12,-1.7 19,-6 18,-17"
            android:strokeColor="#F5B942" android:strokeLineCap="round" android:strokeWidth="5.5" />
    </group>
</vector>
