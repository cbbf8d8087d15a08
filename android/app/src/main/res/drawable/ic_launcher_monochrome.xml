<?xml version="1.0" encoding="utf-8"?>
<!-- The foreground with its bars cut out, for themed icons. -->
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
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M 42 18 h 24 l 13.2 -7.2 c 1.4 -0.8 2.8 0.1 2.8 1.7 V 32 c 0 8 -6 14 -14 14 H 42 c -8 0 -14 -6 -14 -14 s 6 -14 14 -14 z M 54 78 H 30 l -13.2 7.2 c -1.4 0.8 -2.8 -0.1 -2.8 -1.7 V 64 c 0 -8 6 -14 14 -14 h 26 c 8 0 14 6 14 14 s -6 14 -14 14 z M 42.5 29.5 a 2.5 2.5 0 0 1 5 0 v 5 a 2.5 2.5 0 0 1 -5 0 z M 52.5 25.5 a 2.5 2.5 0 0 1 5 0 v 13 a 2.5 2.5 0 0 1 -5 0 z M 62.5 29.5 a 2.5 2.5 0 0 1 5 0 v 5 a 2.5 2.5 0 0 1 -5 0 z M 48.5 61.5 a 2.5 2.5 0 0 1 5 0 v 5 a 2.5 2.5 0 0 1 -5 0 z M 38.5 57.5 a 2.5 2.5 0 0 1 5 0 v 13 a 2.5 2.5 0 0 1 -5 0 z M 28.5 61.5 a 2.5 2.5 0 0 1 5 0 v 5 a 2.5 2.5 0 0 1 -5 0 z" />
    </group>
</vector>
