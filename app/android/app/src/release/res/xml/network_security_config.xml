<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <!-- Let's Encrypt's root, which Android includes only from 7.1.1. -->
      <certificates src="@raw/isrg_root_x1" />
    </trust-anchors>
  </base-config>
</network-security-config>
