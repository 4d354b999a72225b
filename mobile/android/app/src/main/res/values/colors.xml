<resources>
    <color name="brand_navy">#1f3a89</color>
    <color name="primary">#1f3a89</color>
    <color name="window_background">#fafafd</color>
</resources>
