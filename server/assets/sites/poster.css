:root {
  --error: #ffa3a3;
  color-scheme: dark;
}
h1,
h2,
h3,
.brand,
nav a,
.button {
  font-family: Heading, system-ui, sans-serif;
  font-weight: 700;
  text-transform: uppercase;
}
h1,
.hero h2 {
  font-size: clamp(2.75rem, 7.5vw, 6rem);
  line-height: 1.02;
}
h2 {
  font-size: clamp(2.1rem, 5vw, 3.75rem);
}
h3 {
  font-size: 1.75rem;
}
nav {
  gap: 0 clamp(18px, 3vw, 36px);
}
nav a,
.button {
  letter-spacing: 0.06em;
}
nav a:hover,
nav [aria-current] {
  color: var(--accent-text);
  box-shadow: inset 0 -3px var(--accent-text);
}
.button {
  padding: 16px 36px;
  font-size: 1.1rem;
}
.hero,
.gallery {
  margin-inline: calc(-1 * var(--gutter));
}
.hero {
  background: var(--accent);
  color: var(--on-accent);
}
.hero-text {
  align-self: center;
  padding: clamp(44px, 8vw, 104px) var(--gutter);
}
.hero .button {
  background: var(--on-accent);
  color: var(--accent);
  outline-color: var(--on-accent);
}
.cards {
  gap: 32px;
}
.cards > li {
  padding-top: 20px;
  border-top: 6px solid var(--accent-text);
}
.gallery {
  gap: 0;
}
.panel {
  padding-top: 36px;
  border-top: 2px solid var(--ink);
}
.booking {
  padding: clamp(24px, 4vw, 48px);
  border: 2px solid var(--accent-text);
}
footer {
  align-items: end;
  background: var(--tint);
}
footer .brand {
  color: var(--accent-text);
  font-size: clamp(2.2rem, 6vw, 4.5rem);
}
@media (min-width: 760px) {
  .with-image {
    grid-template-columns: minmax(0, 7fr) minmax(0, 5fr);
  }
  .with-image .hero-text {
    padding-right: 48px;
  }
  .hero img {
    height: 100%;
  }
  .panel {
    grid-template-columns: 1fr 1fr;
  }
  .booking {
    grid-template-columns: 1fr auto;
    align-items: center;
  }
  form .button {
    justify-self: start;
  }
}
