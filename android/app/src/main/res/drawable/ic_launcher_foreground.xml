<?xml version="1.0" encoding="utf-8"?>
<!-- A lens over a grid of four apps, inside the 66 dp safe zone. Also the monochrome layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:name="ring"
        android:pathData="M33.5,51.5a18,18 0,1 0,36 0a18,18 0,1 0,-36 0z"
        android:strokeWidth="4.5"
        android:strokeColor="#FFFFFF" />
    <path
        android:name="handle"
        android:pathData="M65.5,65.5L73,73"
        android:strokeWidth="6"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round" />
    <path
        android:name="grid"
        android:fillColor="#FFFFFF"
        android:pathData="M43.5,41.5h5a2,2 0,0 1,2 2v5a2,2 0,0 1,-2 2h-5a2,2 0,0 1,-2 -2v-5a2,2 0,0 1,2 -2zM54.5,41.5h5a2,2 0,0 1,2 2v5a2,2 0,0 1,-2 2h-5a2,2 0,0 1,-2 -2v-5a2,2 0,0 1,2 -2zM43.5,52.5h5a2,2 0,0 1,2 2v5a2,2 0,0 1,-2 2h-5a2,2 0,0 1,-2 -2v-5a2,2 0,0 1,2 -2zM54.5,52.5h5a2,2 0,0 1,2 2v5a2,2 0,0 1,-2 2h-5a2,2 0,0 1,-2 -2v-5a2,2 0,0 1,2 -2z" />
</vector>
