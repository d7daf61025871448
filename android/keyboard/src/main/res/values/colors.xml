<resources>
    <!-- Translucent, so that the host's text stays legible on any background. -->
    <color name="keyboard_placeholder_highlight">#59FFB638</color>
</resources>
