<resources>
    <string name="app_name">Keychime</string>
    <string name="content_unreadable">Keychime couldn’t read that. Try sharing it again.</string>

    <string name="channel_ringing">Ringing alarms</string>
    <string name="channel_ringing_fallback">Backup alarm sound</string>
    <string name="channel_vibration">Backup alarm vibration</string>
    <string name="channel_snooze">Snoozed alarms</string>
    <string name="channel_countdown">Event countdown</string>
    <string name="channel_missed_alarm">Missed alarms</string>
    <string name="channel_message">Passes and other alerts</string>
    <string name="channel_wake_connection">Waiting for passes</string>

    <string name="countdown_ends_in">Ends in</string>
    <string name="missed_alarm">Missed alarm at %1$s</string>
    <string name="snoozed_until">Snoozed until %1$s</string>
    <string name="snooze_in_minutes">Ring in %1$d min</string>
    <string name="snooze_at_start">Ring at start</string>
    <string name="wake_connection_title">Waiting for passes</string>
    <string name="wake_connection_text">“Tell me right away” is on. Tap to change it.</string>

    <string name="ringing_window_title">%1$s: %2$s</string>
    <string name="countdown_reached">Now</string>
    <string name="stop">Stop</string>
    <string name="snooze">Snooze</string>
    <string name="snooze_minutes">%1$d min</string>
    <string name="snooze_at_start_time">At start · %1$s</string>
    <string name="snooze_description">Snooze, %1$s</string>
    <string name="join">Join</string>
    <string name="join_unavailable">No app on this phone can open the meeting link.</string>
    <string name="running_late">Running late</string>
    <string name="upcoming_title">Coming up</string>
    <string name="upcoming_empty">No more events.</string>
    <string name="upcoming_day">── %1$s ──</string>
    <string name="upcoming_time">[%1$s]</string>
    <plurals name="pause_event">
        <item quantity="one">Pause this event</item>
        <item quantity="other">Pause these events</item>
    </plurals>
    <plurals name="minutes">
        <item quantity="one">%1$d minute</item>
        <item quantity="other">%1$d minutes</item>
    </plurals>

    <string name="tile_templates">Templates</string>
    <string name="feature_alarms">Alarms</string>
    <string name="feature_agenda">Agenda</string>
    <string name="feature_passes">Passes</string>
    <string name="new_template_short">New template</string>
    <string name="new_template_long">Write a new template</string>
    <string name="pause_hour_short">Pause 1 hour</string>
    <string name="pause_hour_long">Pause alarms for an hour</string>
    <string name="pause_evening_short">Pause evening</string>
    <string name="pause_evening_long">Pause alarms for the evening</string>
    <string name="pause_next_event_short">Pause next</string>
    <string name="pause_next_event_long">Pause alarms for the next event</string>
    <string-array name="new_template_phrases">
        <item>new template</item>
        <item>create a template</item>
    </string-array>
    <string-array name="pause_hour_phrases">
        <item>pause alarms</item>
        <item>pause alarms for an hour</item>
    </string-array>
    <string-array name="pause_evening_phrases">
        <item>pause alarms for the evening</item>
        <item>pause alarms tonight</item>
    </string-array>
    <string-array name="pause_next_event_phrases">
        <item>pause alarms for the next event</item>
        <item>pause the next event</item>
    </string-array>
</resources>
