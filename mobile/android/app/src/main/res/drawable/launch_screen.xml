<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="108dp" android:height="108dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@color/purple" />
        </shape>
    </item>
    <item android:width="108dp" android:height="108dp" android:gravity="center"
        android:drawable="@drawable/ic_launcher_foreground" />
</layer-list>
