<?xml version="1.0" encoding="utf-8"?>
<!-- The paths are those of src/shared/components/Logo.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="64" android:translateY="64">
        <path android:pathData="M8,88a72,72 0,1 0,144 0a72,72 0,1 0,-144 0z">
            <aapt:attr name="android:fillColor">
                <gradient android:type="radial" android:centerX="80" android:centerY="88" android:gradientRadius="72">
                    <item android:offset="0" android:color="#80FFB43C" />
                    <item android:offset="0.5" android:color="#29FFB43C" />
                    <item android:offset="1" android:color="#00FFB43C" />
                </gradient>
            </aapt:attr>
        </path>
        <path android:pathData="M65,118V91a15,15 0,0 1,30 0v27z">
            <aapt:attr name="android:fillColor">
                <gradient android:type="linear" android:startX="80" android:startY="76" android:endX="80" android:endY="118">
                    <item android:offset="0" android:color="#FFE9B8" />
                    <item android:offset="1" android:color="#FFB43C" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:pathData="M80,33L35,71v47h90V71z"
            android:strokeColor="@color/primary"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
