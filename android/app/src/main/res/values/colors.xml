<resources>
    <!-- From LIGHT_THEME in app/context/theme.ts. -->
    <color name="page">#F6F6F9</color>
    <color name="primary">#1F69C1</color>
    <bool name="is_light_theme">true</bool>
</resources>
