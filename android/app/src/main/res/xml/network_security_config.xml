<!--
    A desktop is reached over HTTP on the local network, with end-to-end encrypted payloads.
    This file cannot express an address range, so cleartext is permitted for every host.
-->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
