h1,
h2 {
  letter-spacing: -0.02em;
}
nav a {
  padding-inline: 14px;
  border-radius: 99px;
  font-weight: 500;
}
nav a:hover,
nav [aria-current] {
  background: var(--tint);
  color: var(--accent-text);
}
.button {
  border-radius: 99px;
}
.hero,
.panel {
  border-radius: clamp(24px, 3vw, 36px);
  background: var(--tint);
}
.hero {
  align-items: center;
  padding: 12px;
}
.hero-text {
  padding: clamp(28px, 7vw, 88px) clamp(12px, 4vw, 48px);
}
.hero:not(.with-image) .hero-text {
  display: grid;
  justify-items: center;
  text-align: center;
}
.hero p {
  color: var(--muted);
}
main img,
.cards > li {
  border-radius: clamp(16px, 2vw, 26px);
}
.cards > li {
  padding: 28px;
  border: 1px solid var(--line);
}
.cards h3 {
  color: var(--accent-text);
}
.panel {
  padding: clamp(24px, 5vw, 56px);
}
.booking {
  background: var(--accent);
}
.booking,
.panel.booking p {
  color: var(--on-accent);
}
.booking .button {
  background: var(--on-accent);
  color: var(--accent);
  outline-color: var(--on-accent);
}
input,
textarea,
.success {
  border-radius: 14px;
}
footer {
  border-top: 1px solid var(--line);
}
@media (min-width: 760px) {
  .with-image,
  .panel {
    grid-template-columns: 1fr 1fr;
  }
  .with-image .hero-text {
    padding-block: 32px;
  }
  .hero img {
    aspect-ratio: 1;
  }
  .booking {
    grid-template-columns: 1fr auto;
    align-items: center;
  }
  form .button {
    justify-self: start;
  }
}
