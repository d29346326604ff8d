<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#7C3AED</color>
    <color name="brand_dark">#5B21B6</color>
    <color name="window_background">#F5F7FA</color>
</resources>
