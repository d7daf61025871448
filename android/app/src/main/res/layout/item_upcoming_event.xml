<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/RingingRow"
    android:paddingVertical="12dp"
    android:screenReaderFocusable="true">

    <TextView android:id="@+id/event_detail" style="@style/RingingText" android:textSize="15sp" />

    <TextView
        android:id="@+id/event_title"
        style="@style/RingingText"
        android:layout_width="0dp"
        android:layout_marginStart="12dp"
        android:layout_weight="1"
        android:textSize="15sp" />
</LinearLayout>
