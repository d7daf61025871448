<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingHorizontal="@dimen/keyboard_gutter">

    <Button
        android:id="@+id/keyboard_query"
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:ellipsize="middle"
        android:gravity="start|center_vertical"
        android:minHeight="@dimen/keyboard_header_height"
        android:padding="0dp"
        android:singleLine="true"
        android:stateListAnimator="@null"
        android:textAllCaps="false"
        android:textSize="15sp" />

    <TextView
        android:id="@+id/keyboard_match_count"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:accessibilityLiveRegion="polite"
        android:paddingStart="8dp"
        android:paddingEnd="0dp"
        android:textSize="13sp" />

    <ImageButton
        android:id="@+id/keyboard_close_search"
        android:layout_width="48dp"
        android:layout_height="@dimen/keyboard_header_height"
        android:contentDescription="@string/keyboard_close_search"
        android:padding="0dp"
        android:src="@drawable/keyboard_close" />

    <Button
        android:id="@+id/keyboard_undo"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:maxLines="1"
        android:minWidth="64dp"
        android:minHeight="@dimen/keyboard_header_height"
        android:stateListAnimator="@null"
        android:text="@string/keyboard_undo"
        android:textAllCaps="false"
        android:textSize="13sp" />

    <Button
        android:id="@+id/keyboard_fill_blanks"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:maxLines="1"
        android:minWidth="120dp"
        android:minHeight="@dimen/keyboard_header_height"
        android:stateListAnimator="@null"
        android:text="@string/keyboard_fill_blanks"
        android:textAllCaps="false"
        android:textSize="13sp" />
</LinearLayout>
