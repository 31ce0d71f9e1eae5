/* The values of the app's src/theme. test/admin-assets.test.ts compares the colours. */
:root {
  --page: #fcfdff;
  --card: #ffffff;
  --recessed: #eef4fb;
  --tint: #eaf4ff;
  --text: #080a0f;
  --text-secondary: #5d6673;
  --accent: #075fd1;
  --accent-deep: #0a4da1;
  --accent-soft: #d5e6ff;
  --border: #e5eaf1;
  --border-strong: #d4dce8;
  --outline: #7c8696;
  --success: #0f6b4d;
  --success-tint: #e9f8f2;
  --warning: #7a540e;
  --warning-tint: #fff7e6;
  --danger: #c23636;
  --danger-tint: #fff0f0;
  --star: #a6761b;
  --dark: #0a0b12;
  --on-dark: #ffffff;
  --on-dark-secondary: #c9d2e0;
  --on-dark-accent: #a8c8ff;

  --page-gradient: linear-gradient(#eaf2fd, var(--page) 340px) no-repeat;
  --hero-gradient: linear-gradient(215deg, var(--accent-deep), #04275c 45%, var(--dark));
  --card-shadow: 0 6px 16px rgb(10 26 47 / 6%);
  --card-radius: 24px;
  --tile-radius: 16px;
  --pill-radius: 999px;
  --control-height: 44px;
  --serif: 'Instrument Serif', Georgia, serif;
}

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(fonts/inter.woff2);
}

@font-face {
  font-family: 'Instrument Serif';
  font-display: swap;
  src: url(fonts/serif.woff2);
}

@font-face {
  font-family: 'Instrument Serif';
  font-style: italic;
  font-display: swap;
  src: url(fonts/serif-italic.woff2);
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  /* Keeps a focused field clear of a form's sticky footer. */
  scroll-padding: 24px 0 120px;
}

body {
  min-height: 100vh;
  background: var(--page-gradient) var(--page);
  color: var(--text);
  font:
    400 14px/20px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  text-wrap-style: pretty;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font: 400 40px/44px var(--serif);
  letter-spacing: -0.7px;
}

h2 {
  font: 400 24px/28px var(--serif);
  letter-spacing: -0.3px;
}

h1 em,
h2 em {
  color: var(--accent);
}

strong,
b {
  font-weight: 600;
}

a {
  color: var(--accent);
  text-underline-offset: 3px;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.muted {
  color: var(--text-secondary);
}

.eyebrow {
  color: var(--text-secondary);
  font:
    600 11px/14px Inter,
    system-ui,
    sans-serif;
  letter-spacing: 1.4px;
  text-transform: uppercase;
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

.tone-neutral {
  background: var(--recessed);
  color: var(--text-secondary);
}
.tone-accent {
  background: var(--tint);
  color: var(--accent);
}
.tone-success {
  background: var(--success-tint);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
