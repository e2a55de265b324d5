<resources>
    <color name="page">#F5F5F5</color>
    <color name="primary">#1976D2</color>
</resources>
