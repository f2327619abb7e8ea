<resources>
    <color name="page">#0B0E14</color>
</resources>
