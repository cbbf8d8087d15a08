<?xml version="1.0" encoding="utf-8"?>
<!-- app/assets/logo.svg, scaled into the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="6"
        android:translateY="6">
        <path
            android:fillColor="#6A3DE8"
            android:pathData="M 42 18 h 24 l 13.2 -7.2 c 1.4 -0.8 2.8 0.1 2.8 1.7 V 32 c 0 8 -6 14 -14 14 H 42 c -8 0 -14 -6 -14 -14 s 6 -14 14 -14 z" />
        <path
            android:fillColor="#1F69C1"
            android:pathData="M 54 78 H 30 l -13.2 7.2 c -1.4 0.8 -2.8 -0.1 -2.8 -1.7 V 64 c 0 -8 6 -14 14 -14 h 26 c 8 0 14 6 14 14 s -6 14 -14 14 z" />
        <path
            android:pathData="M 45 29.5 v 5 M 55 25.5 v 13 M 65 29.5 v 5 M 51 61.5 v 5 M 41 57.5 v 13 M 31 61.5 v 5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
