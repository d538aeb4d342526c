<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later draw the splash screen from LaunchTheme's attributes instead. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:drawable="@drawable/launch_logo" android:gravity="center" />
</layer-list>
