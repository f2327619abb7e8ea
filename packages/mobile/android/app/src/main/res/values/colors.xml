<resources>
    <color name="brand">#0A3FB5</color>
    <color name="page">#F2F4F8</color>
</resources>
