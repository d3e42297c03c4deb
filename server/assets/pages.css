:root {
  color-scheme: light dark;
  --action: #007a3d;
  --on-action: #ffffff;
  --tint: #dff3e8;
  --page: #f3f4f6;
  --card: #ffffff;
  --raised: #f3f4f6;
  --border: #e5e7eb;
  --control-border: #8b929e;
  --text: #111827;
  --muted: #5f6673;
  --danger: #b91c1c;
  --danger-tint: #fdecec;
}
@media (prefers-color-scheme: dark) {
  :root {
    --action: #00c75f;
    --on-action: #111827;
    --tint: #16382f;
    --page: #111827;
    --card: #1f2937;
    --raised: #374151;
    --border: #374151;
    --control-border: #7b8494;
    --text: #f9fafb;
    --muted: #b0b7c3;
    --danger: #f87171;
    --danger-tint: #35262f;
  }
}
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 560px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.5 Inter,
    system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
body.wide {
  max-width: 960px;
}
h1,
h2,
h3 {
  margin: 0 0 8px;
  line-height: 1.25;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 20px;
}
p {
  margin: 0 0 16px;
}
p:last-child {
  margin-bottom: 0;
}
a {
  color: var(--action);
}
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}
.business {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
  font-weight: 600;
}
.initial {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--action);
  color: var(--on-action);
  font-weight: 700;
}
.credit {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-top: 24px;
  color: var(--muted);
  font-size: 12px;
}
.card {
  margin-bottom: 16px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}
.centered {
  padding-block: 48px;
  text-align: center;
}
.muted {
  color: var(--muted);
}
.status-icon {
  display: inline-grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--raised);
  color: var(--muted);
  font-size: 32px;
  font-weight: 700;
}
.status-icon::before {
  content: '!';
}
.status-icon.success {
  background: var(--tint);
}
.status-icon.success::before {
  content: '';
  width: 14px;
  height: 26px;
  margin-top: -6px;
  border: solid var(--action);
  border-width: 0 4px 4px 0;
  rotate: 45deg;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--action);
  color: var(--on-action);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.94);
}
.button:active {
  opacity: 0.7;
}
.button:disabled {
  opacity: 0.5;
  cursor: default;
}
.button.secondary {
  border-color: var(--border);
  background: var(--card);
  color: var(--text);
}
.button.danger {
  background: var(--danger);
}
.button.full-width {
  width: 100%;
}
.field {
  margin-bottom: 16px;
}
.field label {
  display: block;
  margin-bottom: 4px;
  font-size: 14px;
  font-weight: 600;
}
.field :is(input, textarea, select) {
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--control-border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.field textarea {
  min-height: 96px;
  resize: vertical;
}
.field [aria-invalid] {
  border-color: var(--danger);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin-bottom: 16px;
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--action);
}
.error {
  margin: 4px 0 0;
  color: var(--danger);
  font-size: 14px;
}
.alert {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--danger-tint);
  color: var(--danger);
  font-weight: 500;
}
