<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:pathData="M17,49 L41,39 L23,29 L36,22"
            android:strokeColor="#ffffff" android:strokeWidth="5"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M40.5,17 a4.5,4.5 0 1,0 9,0 a4.5,4.5 0 1,0 -9,0"
            android:fillColor="#ffffff" />
    </group>
</vector>
