<resources>
    <color name="canvas">#F7F6FB</color>
    <color name="accent_text">#1468B8</color>
</resources>
