.press-intro {
  display: grid;
  gap: 32px 48px;
  padding: clamp(24px, 5vw, 48px);
}
.press-intro h1 {
  margin-bottom: 16px;
  font-size: clamp(30px, 5vw, 44px);
  letter-spacing: -0.02em;
  line-height: 1.1;
}
.press-eyebrow,
.press-details h2 {
  margin-bottom: 8px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.press-details {
  display: grid;
  align-content: start;
  gap: 24px;
}
.press-details:empty {
  display: none;
}
.press-details a {
  display: block;
  padding-block: 10px;
}
.press-section {
  margin-top: 32px;
}
.press-assets {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
  gap: 16px;
  margin: 12px 0 0;
  padding: 0;
  list-style: none;
}
.press-assets li {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}
.press-assets img {
  display: block;
  width: 100%;
  height: 200px;
  object-fit: cover;
}
/* A mid-grey chequer shows both white and black logos. */
.press-assets.logo img {
  height: 160px;
  padding: 24px;
  background: repeating-conic-gradient(#c9cdd4 0 25%, #d4d7dd 0 50%) 0 0 / 20px
    20px;
  object-fit: contain;
}
.press-assets div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-left: 16px;
  color: var(--muted);
  font-size: 14px;
}
.press-assets a {
  flex: none;
  padding: 14px 16px;
  font-weight: 600;
  outline-offset: -4px;
}
@media (min-width: 760px) {
  .press-intro {
    grid-template-columns: 1fr auto;
  }
  .press-details {
    width: 270px;
    padding-left: 32px;
    border-left: 1px solid var(--border);
  }
}
