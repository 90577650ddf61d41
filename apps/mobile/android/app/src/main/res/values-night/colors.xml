<resources>
  <color name="halaqa_primary">#00D9FF</color>
  <color name="halaqa_background">#1A1A2E</color>
  <color name="ic_launcher_background">#006B7A</color>
</resources>
