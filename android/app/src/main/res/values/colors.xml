<resources>
    <color name="brand">#442BD2</color>
</resources>
