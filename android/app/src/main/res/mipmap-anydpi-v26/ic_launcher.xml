<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/navy" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- The tick is a hole in the ticket, so the same shape works in one colour. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
