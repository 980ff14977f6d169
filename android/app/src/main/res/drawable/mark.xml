<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="230" android:viewportHeight="230">
    <group android:translateX="65" android:translateY="63">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M47.2 3.3Q50 0.5 52.8 3.3C63 14 86 40 86 63C86 83 70 99 50 99C30 99 14 83 14 63C14 40 37 14 47.2 3.3Z M50 55C47.5 50.5 44 48 39.7 48C33.3 48 29 53 29 59C29 69 41 78 48.5 82.6Q50 83.5 51.5 82.6C59 78 71 69 71 59C71 53 66.7 48 60.3 48C56 48 52.5 50.5 50 55Z" />
    </group>
</vector>
