<merge xmlns:android="http://schemas.android.com/apk/res/android">

    <LinearLayout style="@style/RingingRow" android:padding="4dp">

        <TextView
            android:id="@+id/kind_label"
            style="@style/RingingSectionLabel"
            android:layout_width="0dp"
            android:layout_weight="1" />

        <TextClock android:id="@+id/clock" style="@style/RingingText" />
    </LinearLayout>

    <LinearLayout
        style="@style/RingingColumn"
        android:layout_weight="1"
        android:gravity="center"
        android:paddingHorizontal="4dp"
        android:paddingVertical="12dp">

        <FrameLayout
            android:id="@+id/bell"
            android:layout_width="188dp"
            android:layout_height="188dp"
            android:layout_marginBottom="@dimen/gutter"
            android:importantForAccessibility="noHideDescendants">

            <View
                android:id="@+id/pulse_ring"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:alpha="0.4"
                android:background="@drawable/circle_outline" />

            <View
                android:id="@+id/inner_ring"
                android:layout_width="150dp"
                android:layout_height="150dp"
                android:layout_gravity="center"
                android:background="@drawable/circle_outline" />

            <ImageView
                android:id="@+id/bell_icon"
                android:layout_width="120dp"
                android:layout_height="120dp"
                android:layout_gravity="center"
                android:background="@drawable/circle_filled"
                android:contentDescription="@null"
                android:padding="28dp"
                android:src="@drawable/ic_ringing_bell" />
        </FrameLayout>

        <LinearLayout
            android:id="@+id/countdown"
            style="@style/RingingColumn"
            android:screenReaderFocusable="true">

            <TextView android:id="@+id/countdown_label" style="@style/RingingCenteredText" />

            <TextView
                android:id="@+id/countdown_digits"
                style="@style/RingingCenteredText"
                android:layout_height="72dp"
                android:autoSizeMaxTextSize="48sp"
                android:autoSizeTextType="uniform"
                android:maxLines="1" />
        </LinearLayout>

        <LinearLayout android:id="@+id/ringing_events" style="@style/RingingColumn" />
    </LinearLayout>
</merge>
