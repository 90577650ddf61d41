@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('@halaqa/screens/assets/fonts/IBMPlexSansArabic-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('@halaqa/screens/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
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
