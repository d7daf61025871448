<resources>
    <dimen name="gutter">20dp</dimen>
    <dimen name="border_width">2dp</dimen>
    <dimen name="corner_radius">8dp</dimen>
    <dimen name="dash_length">4dp</dimen>
</resources>
