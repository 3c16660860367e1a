<resources>
  <string name="app_name" translatable="false">SSF Catch</string>
</resources>
