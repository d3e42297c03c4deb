* {
  box-sizing: border-box;
  margin: 0;
}
:root {
  --gutter: max(20px, 50vw - 560px);
  --section-gap: clamp(48px, 8vw, 96px);
  --error: #a81616;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--page);
  color: var(--ink);
  font:
    1.125rem/1.6 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
.brand {
  font-family: Heading, system-ui, sans-serif;
  font-weight: 700;
  line-height: 1.1;
  text-wrap: balance;
}
h1,
.hero h2 {
  font-size: clamp(2.4rem, 5.4vw, 4rem);
}
h2 {
  font-size: clamp(1.75rem, 3.4vw, 2.5rem);
}
h3 {
  font-size: 1.4rem;
}
a {
  color: var(--accent-text);
  text-underline-offset: 0.2em;
}
img {
  display: block;
  max-width: 100%;
  height: auto;
}
figure .portrait {
  max-width: min(100%, 36rem);
}
hr {
  border: 0;
  border-top: 1px solid var(--line);
}
small {
  color: var(--muted);
  font-size: 0.875rem;
  line-height: 1.45;
}
:focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: 3px;
}
.skip-link {
  position: absolute;
  top: -100px;
  padding: 12px;
  background: var(--page);
}
.skip-link:focus {
  top: 0;
}
header,
footer,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}
header,
footer {
  justify-content: space-between;
  gap: 8px 32px;
  padding: 20px var(--gutter);
}
footer {
  margin-top: var(--section-gap);
  padding-block: 44px;
  color: var(--muted);
  font-size: 1rem;
  white-space: pre-line;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  color: var(--ink);
  font-size: 1.4rem;
  text-decoration: none;
}
.brand img {
  width: auto;
  max-width: 160px;
  height: 44px;
  object-fit: contain;
}
nav a {
  min-width: 44px;
  padding-block: 10px;
  color: var(--ink);
  font-size: 1rem;
  line-height: 1.5rem;
  text-decoration: none;
}
main {
  flex: 1;
  padding-inline: var(--gutter);
}
main > * + * {
  margin-top: var(--section-gap);
}
h1.heading {
  margin-top: clamp(32px, 6vw, 72px);
}
.heading + *,
.text + * {
  margin-top: 32px;
}
.heading + .text,
.text + .text,
.action {
  margin-top: 20px;
}
.text + .heading,
.text + .panel {
  margin-top: var(--section-gap);
}
.text {
  max-width: 42rem;
}
.text > * + * {
  margin-top: 1em;
}
.button {
  display: inline-block;
  padding: 14px 30px;
  border: 1px solid var(--accent-border);
  background: var(--accent);
  color: var(--on-accent);
  font:
    600 1rem/1.5rem system-ui,
    sans-serif;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  text-decoration: underline;
}
.button:disabled {
  cursor: not-allowed;
}
.hero,
.panel,
.cards,
.gallery,
form,
.field {
  display: grid;
}
.hero p {
  max-width: 36rem;
  margin-top: 20px;
  font-size: clamp(1.125rem, 1.8vw, 1.3rem);
  line-height: 1.5;
  white-space: pre-line;
}
.hero .button {
  margin-top: 28px;
}
.hero img {
  width: 100%;
  aspect-ratio: 4/3;
  object-fit: cover;
}
.cards {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 240px), 1fr));
  gap: 20px;
  padding: 0;
  list-style: none;
}
.cards > li > * + *,
.panel h2 + p {
  margin-top: 12px;
  color: var(--muted);
}
.cards strong {
  color: var(--ink);
}
.gallery {
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.gallery img {
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
.gallery img:first-child:nth-last-child(odd) {
  grid-column: span 2;
}
.panel {
  gap: 24px 64px;
  align-items: start;
  scroll-margin-top: 24px;
}
.panel p {
  white-space: pre-line;
}
.eyebrow {
  margin-bottom: 12px;
  color: var(--accent-text);
  font:
    600 0.8rem system-ui,
    sans-serif;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
form {
  gap: 16px;
  text-align: start;
}
.field {
  gap: 6px;
}
label,
.error {
  font:
    600 0.95rem system-ui,
    sans-serif;
}
input,
textarea {
  width: 100%;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: 0;
  background: var(--page);
  color: inherit;
  font: inherit;
}
textarea {
  min-height: 9rem;
  resize: vertical;
}
[aria-invalid] {
  border-color: var(--error);
}
.error {
  color: var(--error);
}
.success {
  padding: 24px;
  border: 2px solid var(--accent-text);
  background: var(--page);
  font-weight: 600;
}
@media (min-width: 760px) {
  :root {
    --gutter: max(32px, 50vw - 560px);
  }
  .gallery {
    grid-template-columns: repeat(auto-fit, minmax(30%, 1fr));
    gap: 20px;
  }
  .gallery img:first-child:nth-last-child(odd) {
    grid-column: auto;
  }
}
