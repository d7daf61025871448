<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/RingingColumn"
    android:layout_marginTop="12dp"
    android:screenReaderFocusable="true">

    <TextView android:id="@+id/event_title" style="@style/RingingCenteredText" android:textSize="22sp" />

    <TextView android:id="@+id/event_detail" style="@style/RingingCenteredText" android:textSize="15sp" />
</LinearLayout>
