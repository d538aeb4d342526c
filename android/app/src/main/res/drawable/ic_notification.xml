<?xml version="1.0" encoding="utf-8"?>
<!-- The paths are those of src/shared/components/Logo.tsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="112"
    android:viewportHeight="112">
    <group android:translateX="-24" android:translateY="-20">
        <path android:pathData="M65,118V91a15,15 0,0 1,30 0v27z" android:fillColor="#FFFFFF" />
        <path
            android:pathData="M80,33L35,71v47h90V71z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
    </group>
</vector>
