<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/ringing_root"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:baselineAligned="false"
    android:keepScreenOn="true"
    android:orientation="horizontal">

    <!-- UpcomingPane sets the width. -->
    <ScrollView
        android:id="@+id/upcoming_pane"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:visibility="gone">

        <LinearLayout style="@style/RingingColumn" android:padding="@dimen/gutter">

            <TextView
                android:id="@+id/upcoming_title"
                style="@style/RingingText"
                android:accessibilityHeading="true"
                android:text="@string/upcoming_title"
                android:textSize="18sp" />

            <TextView
                android:id="@+id/upcoming_empty"
                style="@style/RingingText"
                android:layout_marginTop="@dimen/gutter"
                android:text="@string/upcoming_empty" />

            <LinearLayout android:id="@+id/upcoming_events" style="@style/RingingColumn" />
        </LinearLayout>
    </ScrollView>

    <!-- The padding and the button margin add up to the gutter. Stop never scrolls out of view. -->
    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:orientation="vertical"
        android:padding="16dp">

        <ScrollView
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:fillViewport="true">

            <LinearLayout style="@style/RingingColumn">

                <include layout="@layout/ringing_alarm" />

                <include layout="@layout/ringing_controls" />
            </LinearLayout>
        </ScrollView>

        <Button
            android:id="@+id/stop"
            style="@style/RingingButton"
            android:layout_marginTop="@dimen/gutter"
            android:minHeight="72dp"
            android:text="@string/stop"
            android:textSize="18sp" />
    </LinearLayout>
</LinearLayout>
