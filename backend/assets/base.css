/* The server prepends the colours of src/pages/tokens.ts as custom properties. */

@font-face {
  font-family: 'Bebas Neue';
  src: url('/assets/bebas-neue.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'DM Sans';
  src: url('/assets/dm-sans.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  src: url('/assets/dm-sans-bold.ttf');
  font-display: swap;
}

:root {
  --displayFont: 'Bebas Neue', 'Arial Narrow', sans-serif;
  --bodyFont: 'DM Sans', system-ui, sans-serif;
  --gutter: 14px;
  color-scheme: dark;
  background: linear-gradient(var(--glow), var(--page) 320px) no-repeat var(--page);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 520px;
  min-height: 100svh;
  margin: 0 auto;
  padding: 0 var(--gutter);
  color: var(--body);
  font: 1rem/1.45 var(--bodyFont);
  overflow-wrap: anywhere;
}

a {
  color: inherit;
  text-decoration: none;
}
a:active,
button:active {
  opacity: 0.75;
}
:focus-visible {
  outline: 2px solid var(--figure);
  outline-offset: 2px;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--title);
  font: 2rem/1 var(--displayFont);
}
.language-link {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--panelEdge);
  border-radius: 15px;
  background: var(--panelBottom);
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 700;
}

main,
section,
form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
main {
  flex: 1;
}
section {
  gap: 8px;
  margin-top: 4px;
}

h1 {
  color: var(--title);
  font: clamp(2.125rem, 10.5vw, 2.75rem)/1 var(--displayFont);
}
main > h1 {
  margin-top: 12px;
}
h2 {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--heading);
  font-size: 0.8125rem;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
h2::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--panelEdge);
}

.panel {
  border: 1px solid var(--panelEdge);
  border-radius: 18px;
  background: linear-gradient(var(--panelTop), var(--panelBottom));
}
.name {
  color: var(--title);
  font-weight: 700;
  line-height: 1.25;
}
.detail {
  color: var(--muted);
  font-size: 0.8125rem;
}
.prose {
  margin: 8px 0;
  line-height: 1.55;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--primaryEdge);
  border-radius: 15px;
  background: var(--primaryFill);
  color: var(--title);
  font: 1.375rem/1.1 var(--displayFont);
  letter-spacing: 0.05em;
  text-align: center;
  cursor: pointer;
}
.button.secondary {
  border-color: var(--secondaryEdge);
  background: var(--secondaryFill);
}
.button.danger {
  border-color: var(--dangerEdge);
  background: var(--dangerFill);
}
.text-button {
  display: grid;
  place-items: center;
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--heading);
  font: 700 0.9375rem var(--bodyFont);
  cursor: pointer;
}

form.panel {
  padding: 16px;
}
form ul {
  display: grid;
  gap: 4px;
  padding-left: 20px;
}
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--secondaryEdge);
  border-radius: 15px;
  background: var(--page);
  color: var(--title);
  font: inherit;
}
input[name='code'] {
  color: var(--figure);
  font: 2rem var(--displayFont);
  letter-spacing: 0.3em;
  text-align: center;
}
input[aria-invalid='true'] {
  border-color: var(--dangerEdge);
}
.error {
  color: var(--errorText);
  font-size: 0.875rem;
}

.notice {
  display: grid;
  justify-items: center;
  gap: 16px;
  margin: auto 0;
  padding: 32px 16px;
  text-align: center;
}

footer {
  padding: 32px 0 16px;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
footer p {
  color: var(--secondary);
  font-size: 0.9375rem;
  font-weight: 700;
}
footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
footer a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 8px;
  text-decoration: underline;
  text-underline-offset: 3px;
}

@media (hover: hover) {
  a.panel:hover,
  .language-link:hover {
    border-color: var(--featuredEdge);
  }
  .button:hover {
    border-color: var(--title);
  }
}
