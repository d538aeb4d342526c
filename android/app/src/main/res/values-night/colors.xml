<resources>
    <color name="background">#0C112E</color>
    <color name="primary">#B0C6FF</color>
</resources>
