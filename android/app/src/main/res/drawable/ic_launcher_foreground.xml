<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/data/mark.json, inside the circle that every launcher shape keeps. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.4898"
        android:scaleY="0.4898"
        android:translateX="30"
        android:translateY="36.37">
        <path
            android:fillColor="@color/lime"
            android:fillType="evenOdd"
            android:pathData="M14 0h70a14 14 0 0 1 14 14v12a10 10 0 0 0 0 20v12a14 14 0 0 1-14 14H14A14 14 0 0 1 0 58V46a10 10 0 0 0 0-20V14A14 14 0 0 1 14 0z M33.18,34.82 L42.76,44.39 L64.59,19.06 A4.5,4.5 0 0 1 70.94,18.59 A4.5,4.5 0 0 1 71.41,24.94 L46.41,53.94 A4.5,4.5 0 0 1 39.82,54.18 L26.82,41.18 A4.5,4.5 0 0 1 26.82,34.82 A4.5,4.5 0 0 1 33.18,34.82z" />
    </group>
</vector>
