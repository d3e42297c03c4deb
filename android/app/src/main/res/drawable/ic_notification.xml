<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:pathData="M23 53c1-10 4-19 11-27"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.5" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M33 28c-2-10 4-17 16-18 1 11-5 18-16 18ZM25 37c-8-1-12-7-11-16 9 1 13 7 11 16ZM29 43c3-7 10-10 19-7-3 8-10 11-19 7Z" />
</vector>
