<resources>
    <color name="page">#f8f8f8</color>
    <color name="purple">#6200ee</color>
    <color name="accent">#6200ee</color>
</resources>
