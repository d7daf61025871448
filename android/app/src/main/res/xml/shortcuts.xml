<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto">

    <!-- App Actions. The last intent of a capability handles a request without a usable parameter. -->
    <capability android:name="actions.intent.GET_THING">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.keychime.entry.EntryActivity"
            android:targetPackage="app.keychime">
            <url-template android:value="keychime://fill{?name}" />
            <parameter android:name="thing.name" android:key="name" android:required="true" />
        </intent>
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.keychime.entry.EntryActivity"
            android:targetPackage="app.keychime">
            <url-template android:value="keychime://templates" />
        </intent>
    </capability>

    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.keychime.entry.EntryActivity"
            android:targetPackage="app.keychime">
            <url-template android:value="keychime://{feature}" />
            <parameter
                android:name="feature"
                android:key="feature"
                android:required="true"
                app:shortcutMatchRequired="true" />
        </intent>
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.keychime.entry.EntryActivity"
            android:targetPackage="app.keychime">
            <url-template android:value="keychime://templates" />
        </intent>
    </capability>

    <!-- A launcher shortcut that is also a voice feature. -->
    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="new-template"
        android:shortcutLongLabel="@string/new_template_long"
        android:shortcutShortLabel="@string/new_template_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="keychime://templates/new"
            android:targetClass="app.keychime.entry.EntryActivity"
            android:targetPackage="app.keychime" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/new_template_phrases" />
        </capability-binding>
    </shortcut>

    <!-- Launcher shortcuts only. -->
    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="pause-hour"
        android:shortcutLongLabel="@string/pause_hour_long"
        android:shortcutShortLabel="@string/pause_hour_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.keychime.entry.PauseActivity"
            android:targetPackage="app.keychime">
            <extra android:name="period" android:value="hour" />
        </intent>
    </shortcut>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="pause-evening"
        android:shortcutLongLabel="@string/pause_evening_long"
        android:shortcutShortLabel="@string/pause_evening_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.keychime.entry.PauseActivity"
            android:targetPackage="app.keychime">
            <extra android:name="period" android:value="evening" />
        </intent>
    </shortcut>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="pause-next-event"
        android:shortcutLongLabel="@string/pause_next_event_long"
        android:shortcutShortLabel="@string/pause_next_event_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.keychime.entry.PauseActivity"
            android:targetPackage="app.keychime">
            <extra android:name="period" android:value="nextEvent" />
        </intent>
    </shortcut>

    <!--
        Voice features, disabled to keep them out of the launcher. An assistant needs an exported
        activity, so these open a link, which asks for confirmation.
    -->
    <shortcut
        android:enabled="false"
        android:shortcutId="voice-pause-hour"
        android:shortcutShortLabel="@string/pause_hour_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="keychime://pause?period=hour"
            android:targetClass="app.keychime.entry.EntryActivity"
            android:targetPackage="app.keychime" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/pause_hour_phrases" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:enabled="false"
        android:shortcutId="voice-pause-evening"
        android:shortcutShortLabel="@string/pause_evening_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="keychime://pause?period=evening"
            android:targetClass="app.keychime.entry.EntryActivity"
            android:targetPackage="app.keychime" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/pause_evening_phrases" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:enabled="false"
        android:shortcutId="voice-pause-next-event"
        android:shortcutShortLabel="@string/pause_next_event_short">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="keychime://pause?period=nextEvent"
            android:targetClass="app.keychime.entry.EntryActivity"
            android:targetPackage="app.keychime" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/pause_next_event_phrases" />
        </capability-binding>
    </shortcut>

    <!-- Voice features without an intent. The shortcut id becomes the parameter "feature". -->
    <shortcut android:shortcutId="alarms" android:shortcutShortLabel="@string/feature_alarms">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/feature_alarms" />
        </capability-binding>
    </shortcut>

    <shortcut android:shortcutId="agenda" android:shortcutShortLabel="@string/feature_agenda">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/feature_agenda" />
        </capability-binding>
    </shortcut>

    <shortcut android:shortcutId="passes" android:shortcutShortLabel="@string/feature_passes">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/feature_passes" />
        </capability-binding>
    </shortcut>

    <!-- FavoriteShortcuts.kt assigns these categories. -->
    <share-target android:targetClass="app.keychime.entry.EntryActivity">
        <data android:mimeType="text/plain" />
        <category android:name="app.keychime.category.SHARE_TEXT" />
    </share-target>

    <share-target android:targetClass="app.keychime.entry.EntryActivity">
        <data android:mimeType="image/*" />
        <category android:name="app.keychime.category.SHARE_IMAGE" />
    </share-target>
</shortcuts>
