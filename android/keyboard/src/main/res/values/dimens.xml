<resources>
    <dimen name="keyboard_gutter">20dp</dimen>
    <dimen name="keyboard_header_height">48dp</dimen>
    <!-- A line and not a whole item, because Android 14 scales large sp values less than text. -->
    <dimen name="keyboard_line_height">17sp</dimen>
    <dimen name="keyboard_key_height">52dp</dimen>
    <dimen name="keyboard_key_inset">3dp</dimen>
    <dimen name="keyboard_page_padding">4dp</dimen>
    <!-- With their inset, the keys below the list align with its gutter. -->
    <dimen name="keyboard_templates_page_padding">17dp</dimen>
    <dimen name="keyboard_button_padding">8dp</dimen>
    <dimen name="keyboard_card_padding">12dp</dimen>
    <dimen name="keyboard_corner_radius">8dp</dimen>
    <dimen name="keyboard_tag_radius">4dp</dimen>
    <dimen name="keyboard_border_width">2dp</dimen>
    <dimen name="keyboard_shadow_offset">4dp</dimen>
</resources>
