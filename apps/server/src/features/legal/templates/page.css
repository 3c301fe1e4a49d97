@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/heading.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #fbf7f2;
  --surface: #ffffff;
  --text: #2a1f2b;
  --text-muted: #6e6270;
  --border: #e6dcd5;
  --primary: #b4304f;
  --on-primary: #ffffff;
  --primary-container: #fbe9ec;
  --accent: #1d6f68;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #181219;
    --surface: #251c27;
    --text: #f6eef2;
    --text-muted: #b3a6b4;
    --border: #3d3140;
    --primary: #ff8fa6;
    --on-primary: #2a0c15;
    --primary-container: #40222e;
    --accent: #6fd3c7;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

header,
h1,
h2,
h3 {
  font-family: Fraunces, Georgia, serif;
  font-weight: 600;
  line-height: 1.25;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--primary);
  font-size: 1.5rem;
}

polygon {
  fill: currentColor;
  fill-opacity: 0.2;
  stroke: currentColor;
  stroke-width: 1.5;
  stroke-linejoin: round;
}

.accent {
  color: var(--accent);
}

h1 {
  margin: 32px 0 12px;
  font-size: 1.875rem;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
}

ul {
  padding-left: 20px;
}

li {
  margin: 8px 0;
}

a,
li::marker,
.error {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.notice,
blockquote {
  margin: 16px 0;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-container);
}

blockquote p,
form p {
  margin: 0;
}

form {
  display: grid;
  gap: 8px;
  margin-top: 8px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

label {
  font-weight: 600;
}

input[type='text'],
button {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  font: inherit;
}

input[type='text'] {
  border: 1px solid var(--text-muted);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
}

.checkbox {
  display: flex;
  gap: 12px;
  margin-top: 8px;
  font-weight: 400;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--primary);
}

button {
  margin-top: 8px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

button.secondary {
  margin: 0;
  background: none;
  color: var(--primary);
}

.hint,
.error,
footer {
  font-size: 0.875rem;
}

.hint,
footer {
  color: var(--text-muted);
}

footer {
  margin-top: 40px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
}

nav a {
  padding: 12px 0;
}
