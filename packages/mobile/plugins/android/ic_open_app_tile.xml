<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#ffffff"
    android:pathData="M3,3h10v11h-10zM15,3h6v7h-6zM15,12h6v9h-6zM3,16h10v5h-10z" />
</vector>
