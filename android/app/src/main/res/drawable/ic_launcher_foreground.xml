<!-- Written by `npm run draw:icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
            android:pathData="M32 12a15.5 15.5 0 0 0-15.5 15.5C16.5 37 26 46.5 32 53c6-6.5 15.5-16 15.5-25.5A15.5 15.5 0 0 0 32 12zM26 22.5a2 2 0 0 1 4 0v10a2 2 0 0 1-4 0zM34 22.5a2 2 0 0 1 4 0v10a2 2 0 0 1-4 0z" />
    </group>
</vector>
