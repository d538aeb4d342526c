<!-- These mirror src/shared/theme/tokens.ts. -->
<resources>
    <color name="background">#F3F5FF</color>
    <color name="primary">#0058CA</color>
    <color name="icon_background">#0C112E</color>
    <color name="icon_outline">#B0C6FF</color>
</resources>
