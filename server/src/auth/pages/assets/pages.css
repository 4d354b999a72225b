@font-face {
  font-family: 'Wix Madefor Display';
  font-weight: 600;
  font-display: swap;
  src: url('WixMadeforDisplay-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #ffffff;
  --context-row: #e6ecfd;
  --primary: #1f3a89;
  --on-primary: #ffffff;
  --text: #0e172b;
  --secondary-text: #545e64;
  --outline: #7f8aa8;
  --divider: #d3dbf0;
  --error: #c81e1e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1424;
    --surface: #161e33;
    --context-row: #1d2a4d;
    --primary: #a9bdff;
    --on-primary: #0e1424;
    --text: #e8ecf6;
    --secondary-text: #a3adc2;
    --divider: #2e3a5c;
    --error: #ff8a80;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: clamp(24px, 7vh, 96px) 24px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Roboto,
    system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

header {
  display: grid;
  justify-items: center;
  gap: 4px;
  margin-bottom: 24px;
  color: var(--primary);
  font:
    600 1.875rem/1.3 'Wix Madefor Display',
    sans-serif;
}

main,
form {
  display: grid;
  gap: 12px;
}

h1 {
  font-size: 1.25rem;
  font-weight: 500;
}

h2 {
  font-size: 1.0625rem;
}

p {
  color: var(--secondary-text);
}

strong {
  color: var(--text);
}

.field {
  display: grid;
  gap: 4px;
  font-size: 0.875rem;
  text-align: start;
}

label {
  font-weight: 500;
}

input,
button,
.link {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 0;
  border-radius: 8px;
  font: inherit;
  font-size: 1rem;
}

input {
  border: 1px solid var(--outline);
  background: var(--surface);
  color: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--error);
}

input[name='code'] {
  font-size: 1.375rem;
  letter-spacing: 0.3em;
  text-align: center;
}

button,
.link {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 500;
  cursor: pointer;
}

button:active,
.link:active {
  opacity: 0.7;
}

.link {
  background: none;
  color: var(--primary);
  text-decoration: none;
}

.banner,
section {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--context-row);
  color: var(--text);
  text-align: start;
}

.banner.error {
  border: 1px solid;
  background: none;
}

section button {
  margin: 12px 0 4px;
}

.footer {
  display: grid;
  gap: 0;
  margin-top: 12px;
  padding-top: 20px;
  border-top: 1px solid var(--divider);
}

.error {
  color: var(--error);
}
