<merge xmlns:android="http://schemas.android.com/apk/res/android">

    <LinearLayout android:id="@+id/event_actions" style="@style/RingingRow">

        <Button android:id="@+id/join" style="@style/RingingEventButton" android:text="@string/join" />

        <Button android:id="@+id/running_late" style="@style/RingingEventButton" android:text="@string/running_late" />

        <Button android:id="@+id/pause_event" style="@style/RingingEventButton" />
    </LinearLayout>

    <LinearLayout android:id="@+id/snooze" style="@style/RingingColumn" android:layout_marginTop="16dp">

        <TextView
            android:id="@+id/snooze_heading"
            style="@style/RingingSectionLabel"
            android:layout_marginHorizontal="4dp"
            android:text="@string/snooze" />

        <LinearLayout style="@style/RingingRow">

            <Button android:id="@+id/snooze_short" style="@style/RingingRowButton" />

            <Button android:id="@+id/snooze_medium" style="@style/RingingRowButton" />

            <Button android:id="@+id/snooze_long" style="@style/RingingRowButton" />
        </LinearLayout>

        <Button android:id="@+id/snooze_until_start" style="@style/RingingButton" />
    </LinearLayout>
</merge>
