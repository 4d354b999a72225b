<resources>
    <color name="primary">#a9bdff</color>
    <color name="window_background">#0e1424</color>
</resources>
