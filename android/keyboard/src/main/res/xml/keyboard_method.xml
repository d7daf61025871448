<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:supportsSwitchingToNextInputMethod="true">
    <subtype
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/keyboard_templates"
        android:overridesImplicitlyEnabledSubtype="true" />
</input-method>
