<resources>
    <dimen name="keyboard_header_height">40dp</dimen>
    <dimen name="keyboard_line_height">10sp</dimen>
    <dimen name="keyboard_key_height">38dp</dimen>
</resources>
