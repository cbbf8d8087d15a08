<resources>
    <!-- From DARK_THEME in app/context/theme.ts. -->
    <color name="page">#16213E</color>
    <color name="primary">#75ABE9</color>
    <bool name="is_light_theme">false</bool>
</resources>
