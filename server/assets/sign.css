:root {
  /* The document is paper, so these stay the same in dark mode. */
  --paper: #ffffff;
  --ink: #14246e;
  --field: #007a3d;
  --field-tint: #dff3e8;
}
@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
body.wide {
  max-width: 880px;
}
section[tabindex] {
  outline: none;
}
/* A browser downloads this only when the signer chooses to type. */
@font-face {
  font-family: Signature;
  font-display: swap;
  src: url('signature.ttf');
}
.script {
  font-family: Signature, cursive;
}
.small {
  font-size: 14px;
}
blockquote {
  margin: 0 0 16px;
  padding: 12px 16px;
  border-left: 4px solid var(--action);
  border-radius: 8px;
  background: var(--raised);
  white-space: pre-line;
}
.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
:is(.pill, #zoom, button.sign-field):active {
  opacity: 0.7;
}

#document {
  overflow-x: auto;
}
#document figure {
  margin: 0 0 12px;
}
#document.zoomed figure {
  width: 210%;
}
figcaption {
  margin-top: 4px;
  color: var(--muted);
  font-size: 12px;
  text-align: center;
}
.sheet {
  position: relative;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: var(--paper);
}
.sheet img {
  position: absolute;
  width: 100%;
  height: 100%;
  color: #5f6673;
}
.sign-field {
  position: absolute;
  container-type: size;
  padding: 0;
  border: 1px solid var(--field);
  border-radius: 3px;
  background: var(--field-tint);
  color: var(--field);
  font: inherit;
  font-weight: 600;
}
button.sign-field {
  cursor: pointer;
}
/* Enlarges the touch target of the field that the guide points at. */
.sign-field.current::before {
  content: '';
  position: absolute;
  inset: min(0px, 50% - 22px);
}
.sign-field.current {
  box-shadow: 0 0 0 4px #f59e0b;
}
.sign-field.filled {
  border-style: dashed;
  background: none;
  color: var(--ink);
  font-weight: 400;
}
.field-content {
  position: absolute;
  z-index: 1;
  inset: 0;
  display: flex;
  align-items: center;
  overflow: hidden;
  padding: 0 2px;
  font-size: min(60cqh, 15px, 180cqw / var(--length, 9));
  white-space: nowrap;
}
.field-content.script {
  font-size: min(70cqh, 170cqw / var(--length, 1));
}
.field-content svg {
  width: 100%;
  height: 100%;
  stroke-width: 3.5cqh;
}
[aria-checked='true'] .field-content::before {
  content: '';
  width: 35cqmin;
  height: 65cqmin;
  margin: -10cqmin auto 0;
  border: solid;
  border-width: 0 12cqmin 12cqmin 0;
  rotate: 45deg;
}
.ink {
  fill: none;
  stroke: var(--ink);
  stroke-linecap: round;
  stroke-linejoin: round;
}

.guide {
  position: sticky;
  z-index: 2;
  bottom: max(12px, env(safe-area-inset-bottom));
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 4px 24px #11182733;
}
.guide p {
  flex: 1;
  min-width: 0;
  margin: 0 0 0 4px;
  font-size: 14px;
}
.guide p > * {
  display: block;
}
.guide .button {
  flex: none;
  padding-inline: clamp(12px, 4.5vw, 32px);
}
#zoom {
  flex: none;
  width: 44px;
  height: 44px;
  padding: 10px;
  border: 0;
  border-radius: 50%;
  background: var(--raised);
  fill: none;
  stroke: var(--text);
  stroke-width: 2;
  stroke-linecap: round;
  cursor: pointer;
}
#zoom[aria-pressed='true'] .plus {
  display: none;
}

dialog {
  width: 100%;
  max-width: 520px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  overscroll-behavior: contain;
}
dialog::backdrop {
  background: #00000080;
}
dialog h2 {
  margin-bottom: 16px;
}
.dialog-actions {
  display: flex;
  gap: 12px;
}
.dialog-actions .button {
  flex: auto;
  padding-inline: 16px;
}
.segments {
  display: flex;
  margin-bottom: 16px;
  border-radius: 8px;
  background: var(--raised);
}
.segments label {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  border-radius: 8px;
  font-size: 14px;
  font-weight: 600;
}
.segments label:has(:checked) {
  background: var(--action);
  color: var(--on-action);
}
:is(.segments label, .drop-zone):has(:focus-visible) {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}
:is(.segments, .drop-zone) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.pad,
.typed-preview {
  display: block;
  width: 100%;
  border: 1px solid var(--control-border);
  border-radius: 8px;
  background: var(--paper);
}
.pad {
  stroke-width: 4;
  touch-action: none;
  cursor: crosshair;
}
.pad line {
  stroke: #d1d5db;
  stroke-width: 2;
}
p.pad-caption {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin: 8px 0 16px;
}
p.typed-preview {
  min-height: 110px;
  margin-bottom: 16px;
  padding: 24px 16px;
  color: var(--ink);
  font-size: 40px;
  text-align: center;
}
@media (max-width: 560px) {
  #signing .card {
    padding: 16px;
  }
  dialog {
    max-width: none;
    margin-bottom: 0;
    padding: 20px 16px max(16px, env(safe-area-inset-bottom));
    border-radius: 16px 16px 0 0;
  }
  /* These open with the keyboard, which would cover a sheet at the bottom. */
  #text-dialog,
  #decline-dialog {
    margin-block: 0 auto;
    border-radius: 0 0 16px 16px;
  }
  /* With two buttons, the field's label gets a row of its own. */
  .guide:has(#skip:not([hidden])) {
    flex-wrap: wrap;
  }
  .guide:has(#skip:not([hidden])) p {
    flex-basis: calc(100% - 56px);
  }
  .guide:has(#skip:not([hidden])) .button {
    flex: 1;
  }
}

.verdict {
  text-align: center;
}
.verdict dl {
  margin: 0;
  text-align: left;
}
.verdict dl div {
  padding: 8px 0;
  border-top: 1px solid var(--border);
}
.verdict dt {
  color: var(--muted);
  font-size: 14px;
}
.verdict dd {
  margin: 0;
  font-weight: 500;
}
.drop-zone {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 120px;
  padding: 16px;
  border: 2px dashed var(--action);
  border-radius: 12px;
  background: var(--tint);
  color: var(--action);
  font-weight: 600;
  text-align: center;
}
#read-error {
  margin: 16px 0 0;
}
