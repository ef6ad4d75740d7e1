<resources>
    <color name="primary">#1A237E</color>
</resources>
