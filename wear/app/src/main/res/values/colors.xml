<!-- The phone's dark palette (mobile/src/theme/palettes.ts), for the screens, the tile and the icons. -->
<resources>
    <color name="accent">#F0B429</color>
    <color name="on_accent">#171717</color>
    <color name="primary">#4FD1A0</color>
    <color name="on_primary">#06251A</color>
    <color name="chrome">#0E1512</color>
    <color name="chrome_inset">#252D29</color>
    <color name="on_chrome">#FFFFFF</color>
    <color name="muted">#A3B0AA</color>
    <color name="danger">#FF9B9B</color>
</resources>
