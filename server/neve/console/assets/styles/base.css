/* Fonts, element defaults and text utilities. The variables come from assets/styles/tokens.js. */

@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  src: url('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 500;
  src: url('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  src: url('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 800;
  src: url('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf');
}

:root {
  --font-display: 'Barlow Condensed', sans-serif;
  --gap: 16px;
  --color-input-border: #b4bfca;
  /* Red is reserved for hazard. */
  --color-error: #5b34b8;
  --color-error-background: #ece6fa;
}

*,
::before,
::after {
  box-sizing: border-box;
  /* Manrope would draw "(c)" as © and "--" as one dash. The `font` shorthand resets this. */
  font-variant-ligatures: none !important;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font:
    500 0.9375rem/1.45 Manrope,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
figure,
dl,
dd {
  margin: 0;
}

h1 {
  font: 700 2.125rem/1.1 var(--font-display);
}

h2 {
  font: 700 1.375rem/1.2 var(--font-display);
}

h3 {
  font-size: 1em;
  font-weight: 800;
}

a {
  color: var(--color-accent-text);
  font-weight: 700;
  text-decoration: none;
}

a:hover,
p a {
  text-decoration: underline;
}

img {
  max-width: 100%;
  height: auto;
}

hr {
  width: 100%;
  margin: 0;
  border: 0;
  border-top: 1px solid var(--color-border);
}

code {
  padding: 1px 5px;
  border-radius: 5px;
  background: var(--color-surface-subtle);
  font-size: 0.875em;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  overflow: visible;
  fill: currentcolor;
  vertical-align: -0.125em;
}

.muted,
.hint {
  color: var(--color-text-secondary);
  font-size: 0.84375rem;
  font-weight: 500;
}

.label {
  padding: 0;
  color: var(--color-text-secondary);
  font-size: 0.71875rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.figure {
  font: 700 1.75rem/1.15 var(--font-display);
}

.multiline {
  white-space: pre-line;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
