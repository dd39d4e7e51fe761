<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon.svg by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="-27" android:translateY="-27">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54,30 A19,19 0 0 0 35,49 C35,61.5 47.2,73.6 52.1,78.1 A2.8,2.8 0 0 0 55.9,78.1 C60.8,73.6 73,61.5 73,49 A19,19 0 0 0 54,30 Z M43.73,51.27 L49.73,57.27 A2.5,2.5 0 0 0 53.27,57.27 L64.27,46.27 A2.5,2.5 0 0 0 60.73,42.73 L51.5,51.96 L47.27,47.73 A2.5,2.5 0 0 0 43.73,51.27 Z" />
    </group>
</vector>
