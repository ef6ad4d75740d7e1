<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="1.25" android:scaleY="1.25" android:translateX="29" android:translateY="29">
        <path android:pathData="M8,10h14a4,4 0 0 1 4,4v20a4,4 0 0 1 -4,4h-14a4,4 0 0 1 -4,-4v-20a4,4 0 0 1 4,-4z" android:strokeColor="#FFFFFF" android:strokeWidth="2"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M12,6h15a4,4 0 0 1 4,4v21" android:strokeColor="#FFFFFF" android:strokeWidth="2"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M17,2h15a4,4 0 0 1 4,4v21" android:strokeColor="#FFFFFF" android:strokeWidth="2"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M9.5,25l4,4 7.5,-9" android:strokeColor="#FFFFFF" android:strokeWidth="3"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
