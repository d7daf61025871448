<resources>
    <dimen name="keyboard_header_height">40dp</dimen>
    <!-- Not scaled with text, because a taller keyboard would cover the host's field. -->
    <dimen name="keyboard_line_height">11dp</dimen>
    <dimen name="keyboard_key_height">38dp</dimen>
</resources>
