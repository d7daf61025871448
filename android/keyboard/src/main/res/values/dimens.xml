<resources>
    <dimen name="keyboard_gutter">16dp</dimen>
    <dimen name="keyboard_header_height">48dp</dimen>
    <!-- One list item, so it follows the text size. -->
    <dimen name="keyboard_item_height">68sp</dimen>
    <dimen name="keyboard_key_height">52dp</dimen>
    <dimen name="keyboard_key_inset">3dp</dimen>
    <dimen name="keyboard_card_padding">12dp</dimen>
    <dimen name="keyboard_corner_radius">8dp</dimen>
    <dimen name="keyboard_tag_radius">4dp</dimen>
    <dimen name="keyboard_border_width">2dp</dimen>
    <dimen name="keyboard_shadow_offset">4dp</dimen>
</resources>
