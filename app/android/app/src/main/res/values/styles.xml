<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="BaseTheme" parent="Theme.AppCompat.Light.NoActionBar">
    <item name="colorAccent">@color/sea</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
  </style>

  <style name="AppTheme" parent="BaseTheme" />
</resources>
