@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.facts {
  display: grid;
  gap: 8px;
  margin: 12px 0 0;
  padding: 0;
  list-style: none;
}
.facts li {
  display: flex;
  gap: 12px;
  white-space: pre-line;
}
.facts .icon {
  margin-top: 2px;
  color: var(--muted);
}
.schedule {
  --gutter: 16px;
  padding: 0;
}
.summary,
.picker,
.details {
  padding: var(--gutter);
}
.summary {
  border-bottom: 1px solid var(--border);
}
.description {
  margin-top: 16px;
  color: var(--muted);
  white-space: pre-line;
}
#load-error {
  margin: var(--gutter) var(--gutter) 0;
}
.picker {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0 32px;
}
.picker[aria-busy] {
  opacity: 0.5;
  pointer-events: none;
  transition: opacity 0.2s 0.1s;
}
.picker-heading {
  display: flex;
  align-items: center;
  min-height: 44px;
}
.picker-heading h2 {
  flex: 1;
  margin: 0;
  font-size: 16px;
}
.month-link,
.day {
  display: grid;
  place-items: center;
  min-height: 44px;
  border-radius: 8px;
  text-decoration: none;
}
.month-link {
  width: 44px;
}
span.month-link {
  opacity: 0.3;
}
a.month-link:hover {
  background: var(--raised);
}
.days {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 2px;
  text-align: center;
}
.weekday {
  padding-bottom: 4px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
}
span.day {
  color: var(--muted);
}
a.day {
  background: var(--tint);
  font-weight: 600;
}
a.day:hover {
  box-shadow: inset 0 0 0 1px var(--action);
}
.zone {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-top: 8px;
  color: var(--muted);
}
.zone select {
  min-width: 0;
  min-height: 44px;
  padding-inline: 4px;
  border: 0;
  background: var(--card);
  color: var(--text);
  font: inherit;
  field-sizing: content;
  cursor: pointer;
}
.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(76px, 1fr));
  gap: 8px;
}

.time input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: 8px;
  appearance: none;
  background: none;
  cursor: inherit;
}
.time {
  position: relative;
  cursor: pointer;
  display: grid;
  place-items: center;
  min-height: 44px;
  border: 1px solid var(--control-border);
  border-radius: 8px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.time:hover {
  border-color: var(--action);
  color: var(--action);
}
a.day[aria-current],
.time:has(:checked) {
  border-color: var(--action);
  background: var(--action);
  color: var(--on-action);
}
.details {
  border-top: 1px solid var(--border);
}
.details .field textarea {
  display: block;
  min-height: 72px;
}
.chosen-time {
  margin: 0;
}
.chosen-time:not(:empty) {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--tint);
  font-weight: 600;
}
.outcome {
  margin-bottom: 24px;
  padding: 8px 0 24px;
  border-bottom: 1px solid var(--border);
  text-align: center;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.actions:not(:empty) {
  margin-top: 24px;
}
.actions > * {
  flex-grow: 1;
}
@media (min-width: 640px) {
  .schedule {
    --gutter: 24px;
  }
  .picker {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    padding-block: 16px;
  }
  .times {
    max-height: 352px;
    margin: -4px;
    padding: 4px;
    overflow-y: auto;
  }
  .field-pair {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px;
  }
}
@media (min-width: 900px) {
  .schedule {
    display: grid;
    grid-template-columns: 270px minmax(0, 1fr);
  }
  .summary {
    border-right: 1px solid var(--border);
    border-bottom: 0;
  }
}
