<resources>
    <color name="brand">#00A950</color>
    <color name="action">#007A3D</color>
    <color name="page">#FFFFFF</color>
</resources>
