<resources>
  <style name="AppTheme" parent="BaseTheme">
    <item name="android:windowSplashScreenBackground">@color/sea</item>
  </style>
</resources>
