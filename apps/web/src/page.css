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

/* The ring is drawn inside the control, where no scrolling list or card can clip it. */
body :focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
}

body [aria-invalid='true']:focus-visible {
  outline-color: var(--color-danger);
}

/* A second ring separates the first from a control that is filled with the same colour. */
body :focus-visible:not(input, textarea) {
  box-shadow: inset 0 0 0 4px var(--color-background);
}

.insecure-origin {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 440px);
  place-content: safe center;
  gap: 32px;
  padding: 24px;
  overflow-y: auto;
  background: var(--color-background);
  color: var(--color-text);
  font: 16px/1.5 'IBMPlexSansArabic-Regular';
}

.insecure-origin h1 {
  font: 22px/1.5 'IBMPlexSansArabic-SemiBold';
}

.insecure-origin a {
  display: inline-block;
  padding-block: 10px;
  color: var(--color-primary);
}
