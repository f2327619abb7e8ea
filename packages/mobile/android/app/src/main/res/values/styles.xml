<resources>
    <!-- The launch screen is the system's: the icon on this background. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
    </style>
</resources>
