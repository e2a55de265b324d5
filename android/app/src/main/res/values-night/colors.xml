<resources>
    <color name="page">#121417</color>
    <color name="primary">#64B5F6</color>
</resources>
