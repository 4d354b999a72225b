<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg, scaled into the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#f1c74b"
            android:fillType="evenOdd"
            android:pathData="M33 27h25.6a7 7 0 0 1 5.6 2.8L73 43l5.2 1.7A7 7 0 0 1 83 51.4V60a4 4 0 0 1 -4 4h-2.5a9.5 9.5 0 0 0 -19 0h-6a9.5 9.5 0 0 0 -19 0H32a4 4 0 0 1 -4 -4V32a5 5 0 0 1 5 -5zM54 33h4.5l7.4 10H54z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M42 58a6 6 0 1 0 0 12a6 6 0 0 0 0 -12zM67 58a6 6 0 1 0 0 12a6 6 0 0 0 0 -12z" />
        <path
            android:pathData="M13 36h9M16 45h6M19 54h3"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
