<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>nearpost_watch</item>
    </string-array>
</resources>
