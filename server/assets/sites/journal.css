body {
  font-family: Charter, 'Iowan Old Style', Georgia, serif;
  font-size: 1.2rem;
}
header,
footer {
  flex-direction: column;
  text-align: center;
}
header {
  gap: 20px;
  padding-block: 32px 0;
}
header .brand {
  flex-direction: column;
  font-size: clamp(1.7rem, 3vw, 2.2rem);
}
nav {
  justify-content: center;
  gap: 0 clamp(18px, 4vw, 48px);
  width: 100%;
  border-top: 3px double var(--outline);
  border-bottom: 1px solid var(--line);
}
nav a,
.button {
  font:
    600 0.8rem/1.5rem system-ui,
    sans-serif;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
nav a:hover,
nav [aria-current] {
  color: var(--accent-text);
  box-shadow: 0 2px var(--accent-text);
}
.hero,
.heading,
.action,
.cards,
.panel {
  text-align: center;
}
.hero {
  gap: clamp(32px, 5vw, 56px);
  padding-top: clamp(40px, 6vw, 64px);
}
.hero p {
  color: var(--muted);
  font-style: italic;
}
.hero p,
.text,
figure img,
hr {
  margin-inline: auto;
}
hr {
  width: 96px;
  border-color: var(--accent-text);
}
.cards {
  gap: 28px 48px;
}
.cards > li {
  padding-top: 24px;
  border-top: 1px solid var(--outline);
}
.gallery img {
  aspect-ratio: 4/5;
  border-radius: 999px 999px 0 0;
}
.panel {
  grid-template-columns: minmax(0, 32rem);
  justify-content: center;
  padding: clamp(32px, 6vw, 64px) 24px;
  border: 3px double var(--outline);
}
.booking {
  border: 0;
  background: var(--tint);
}
.panel .button {
  justify-self: center;
}
input,
textarea {
  background: #fffdf9;
}
footer {
  margin-inline: var(--gutter);
  padding-inline: 0;
  border-top: 1px solid var(--line);
}
@media (min-width: 760px) {
  .hero img {
    aspect-ratio: 21/9;
  }
}
