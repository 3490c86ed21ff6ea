<resources>
    <color name="canvas">#12102B</color>
    <color name="accent_text">#6DB8FF</color>
</resources>
