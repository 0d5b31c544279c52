<resources>
    <color name="primary">#0E4F52</color>
    <color name="background">#FAF7F1</color>
    <color name="bootsplash_background">#faf7f1</color>
</resources>
