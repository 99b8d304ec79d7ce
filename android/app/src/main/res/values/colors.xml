<!-- Written by `npm run draw:icons`. -->
<resources>
    <color name="brand">#2B4ACB</color>
</resources>
