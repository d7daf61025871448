<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:forceDarkAllowed="false"
    android:layoutDirection="ltr"
    android:orientation="vertical">

    <include layout="@layout/keyboard_header" />

    <FrameLayout
        android:id="@+id/keyboard_list_frame"
        android:layout_width="match_parent"
        android:layout_height="0dp">

        <ListView
            android:id="@+id/keyboard_list"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:divider="@null" />

        <TextView
            android:id="@+id/keyboard_empty_message"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:autoSizeMaxTextSize="13sp"
            android:autoSizeMinTextSize="8sp"
            android:autoSizeTextType="uniform"
            android:gravity="center"
            android:paddingHorizontal="@dimen/keyboard_gutter" />
    </FrameLayout>

    <LinearLayout
        android:id="@+id/keyboard_keys"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:paddingVertical="@dimen/keyboard_page_padding" />
</LinearLayout>
