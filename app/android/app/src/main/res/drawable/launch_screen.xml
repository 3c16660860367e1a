<!-- At 216 dp the mark has the size that src/screens/LaunchScreen.tsx gives it. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/sea" />
  <item
    android:drawable="@drawable/ic_launcher_foreground"
    android:width="216dp"
    android:height="216dp"
    android:gravity="center" />
</layer-list>
