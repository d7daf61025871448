<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <application>
        <!-- The separate process never loads React Native or its HTTP client. -->
        <service
            android:name=".KeyboardService"
            android:exported="true"
            android:label="@string/keyboard_name"
            android:permission="android.permission.BIND_INPUT_METHOD"
            android:process=":keyboard">
            <intent-filter>
                <action android:name="android.view.InputMethod" />
            </intent-filter>
            <meta-data
                android:name="android.view.im"
                android:resource="@xml/keyboard_method" />
        </service>
    </application>
</manifest>
