<resources>
    <color name="page">#0f0f0f</color>
    <color name="accent">#bb86fc</color>
</resources>
