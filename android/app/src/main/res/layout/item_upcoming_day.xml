<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/day_heading"
    style="@style/RingingText"
    android:layout_marginTop="@dimen/gutter"
    android:accessibilityHeading="true" />
