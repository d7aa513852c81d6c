<?xml version="1.0" encoding="utf-8"?>
<!-- Android draws only the shape of this, so the tick is a hole in the ticket. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.2245"
        android:scaleY="0.2245"
        android:translateX="1"
        android:translateY="3.92">
        <path
            android:fillColor="#FFFFFFFF"
            android:fillType="evenOdd"
            android:pathData="M14 0h70a14 14 0 0 1 14 14v12a10 10 0 0 0 0 20v12a14 14 0 0 1-14 14H14A14 14 0 0 1 0 58V46a10 10 0 0 0 0-20V14A14 14 0 0 1 14 0z M33.18,34.82 L42.76,44.39 L64.59,19.06 A4.5,4.5 0 0 1 70.94,18.59 A4.5,4.5 0 0 1 71.41,24.94 L46.41,53.94 A4.5,4.5 0 0 1 39.82,54.18 L26.82,41.18 A4.5,4.5 0 0 1 26.82,34.82 A4.5,4.5 0 0 1 33.18,34.82z" />
    </group>
</vector>
