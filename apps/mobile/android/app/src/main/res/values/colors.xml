<resources>
  <color name="halaqa_primary">#006B7A</color>
  <color name="halaqa_background">#FAFAFA</color>
  <color name="ic_launcher_background">#006B7A</color>
</resources>
