<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#2463EB</color>
    <color name="icon_background">#2463EB</color>
</resources>
