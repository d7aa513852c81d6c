<resources>
    <color name="accent">@color/lime</color>
</resources>
