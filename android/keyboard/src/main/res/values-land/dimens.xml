<resources>
    <dimen name="keyboard_header_height">40dp</dimen>
    <dimen name="keyboard_item_height">40sp</dimen>
    <dimen name="keyboard_key_height">38dp</dimen>
</resources>
