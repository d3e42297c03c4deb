code,
pre,
.route {
  font-family: ui-monospace, SFMono-Regular, Menlo, Consolas, monospace;
}
pre {
  margin: 0 0 16px;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--raised);
  font-size: 14px;
  white-space: pre-wrap;
}
small {
  display: block;
  color: var(--muted);
  font-size: 14px;
  font-weight: 400;
}
main > h1 {
  margin-bottom: 16px;
}
.back {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  font-weight: 600;
  text-decoration: none;
}
.conventions {
  display: grid;
  gap: 4px;
  margin: 0;
  padding-left: 20px;
  font-size: 14px;
}
.resources {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 8px;
  margin-top: 16px;
}
.resources a {
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  font-weight: 600;
  text-decoration: none;
}
.resources a:hover {
  border-color: var(--action);
}
.route {
  font-size: 16px;
  line-height: 28px;
}
.method {
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--action);
  font-size: 14px;
}
.method.get {
  background: var(--raised);
  color: var(--text);
}
.method.delete {
  background: var(--danger-tint);
  color: var(--danger);
}
details {
  border-top: 1px solid var(--border);
  font-size: 14px;
}
details[open] {
  padding-bottom: 12px;
}
details:last-child {
  margin-bottom: -16px;
}
summary {
  padding-block: 12px;
  font-weight: 600;
  cursor: pointer;
}
details ul {
  margin: 0;
  padding: 0;
  color: var(--muted);
  list-style: none;
}
details ul ul {
  margin: 4px 0 8px 4px;
  padding-left: 12px;
  border-left: 2px solid var(--border);
}
details li {
  padding-block: 2px;
}
details li :is(code, b) {
  margin-right: 8px;
}
details code {
  color: var(--text);
  font-weight: 600;
}
details b {
  color: var(--danger);
  font-size: 12px;
  font-weight: 500;
}
