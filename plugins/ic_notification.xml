<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="@android:color/white"
    android:fillType="evenOdd"
    android:pathData="M5.5,2h13a3.5,3.5 0,0 1,3.5 3.5v7a3.5,3.5 0,0 1,-3.5 3.5h-13a3.5,3.5 0,0 1,-3.5 -3.5v-7a3.5,3.5 0,0 1,3.5 -3.5zM5.4,7l6.6,5.2l6.6,-5.2l-1.2,-1.6l-5.4,4.2l-5.4,-4.2z" />
  <path
    android:fillColor="@android:color/white"
    android:pathData="M4,17.2h16a2,2 0,0 1,-2 2h-12a2,2 0,0 1,-2 -2zM6.5,20.4h11a1.6,1.6 0,0 1,-1.6 1.6h-7.8a1.6,1.6 0,0 1,-1.6 -1.6z" />
</vector>
