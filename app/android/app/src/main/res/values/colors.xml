<resources>
  <!-- As in src/ui/theme.ts. -->
  <color name="sea">#06424A</color>
</resources>
