<resources>
    <string name="keyboard_name">Keychime</string>

    <string name="keyboard_prompt">&gt; %1$s</string>
    <string name="keyboard_search">Search</string>
    <string name="keyboard_search_hint">Type a title or keyword</string>
    <string name="keyboard_search_description">Search templates %1$s</string>
    <string name="keyboard_close_search">Close search</string>
    <string name="keyboard_undo">Undo</string>
    <string name="keyboard_fill_blanks">Fill blanks</string>
    <plurals name="keyboard_match_count">
        <item quantity="one">%1$d match</item>
        <item quantity="other">%1$d matches</item>
    </plurals>

    <string name="keyboard_paste_ready">Paste-ready</string>
    <string name="keyboard_tap_to_insert">tap to insert</string>
    <string name="keyboard_replaces">replaces %1$s</string>

    <string name="keyboard_loading">Loading templates…</string>
    <string name="keyboard_no_templates">No templates yet. Tap here to create one in Keychime.</string>
    <string name="keyboard_load_failed">Your templates could not be read. Tap here to open Keychime.</string>
    <string name="keyboard_no_matches">No template has that title or keyword.</string>
    <string name="keyboard_password_field">Templates are off in password fields.</string>

    <string name="keyboard_letters_label">abc</string>
    <string name="keyboard_digits_label">123</string>
    <string name="keyboard_symbols_label">"#+="</string>
    <string name="keyboard_letters">abc, letters</string>
    <string name="keyboard_digits">123, numbers</string>
    <string name="keyboard_symbols">"#+=, symbols"</string>
    <string name="keyboard_templates">Templates</string>
    <string name="keyboard_space">space</string>
    <string name="keyboard_shift">Shift</string>
    <string name="keyboard_caps_lock">Caps lock</string>
    <string name="keyboard_delete">Delete</string>
    <string name="keyboard_return">Return</string>
    <string name="keyboard_next_keyboard">Next keyboard</string>
</resources>
