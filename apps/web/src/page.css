/* WOFF2 copies of the phone's fonts. The originals and their licence are in packages/screens/assets/fonts. */
@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('./fonts/IBMPlexSansArabic-Regular.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('./fonts/IBMPlexSansArabic-SemiBold.woff2') format('woff2');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}
