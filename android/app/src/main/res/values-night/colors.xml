<resources>
    <color name="background">#11141D</color>
    <color name="primary">#3C83F6</color>
</resources>
