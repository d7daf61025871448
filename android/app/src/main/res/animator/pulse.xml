<objectAnimator xmlns:android="http://schemas.android.com/apk/res/android"
    android:duration="1200"
    android:interpolator="@android:interpolator/decelerate_quad"
    android:repeatCount="infinite">
    <propertyValuesHolder android:propertyName="scaleX" android:valueFrom="0.8" android:valueTo="1.0" />
    <propertyValuesHolder android:propertyName="scaleY" android:valueFrom="0.8" android:valueTo="1.0" />
    <propertyValuesHolder android:propertyName="alpha" android:valueFrom="1.0" android:valueTo="0.0" />
</objectAnimator>
