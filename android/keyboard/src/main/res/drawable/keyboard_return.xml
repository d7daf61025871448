<!-- Pixelarticons "corner-down-left" (MIT). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M18 16H4v-2h14zm2-2h-2V4h2z" />
    <path android:fillColor="#FFFFFF" android:pathData="M8 10h2v8H8zm-2 2h2v2H6zm0 4h2v2H6zm2 2h2v2H8z" />
</vector>
