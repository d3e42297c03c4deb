.shift {
  padding: 16px;
  border-left: 4px solid #f59e0b;
}
.shift.accepted {
  border-left-color: var(--action);
}
.shift.declined {
  border-left-color: var(--danger);
}
.shift-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px;
}
.shift h2 {
  font-size: 16px;
}
.badge {
  flex: none;
  padding: 2px 8px;
  border-radius: 12px;
  background: var(--raised);
  font-size: 12px;
  font-weight: 600;
}
.accepted .badge {
  background: var(--tint);
  color: var(--action);
}
.declined .badge {
  background: var(--danger-tint);
  color: var(--danger);
}
.actions {
  display: flex;
  gap: 12px;
}
.actions > * {
  flex: 1;
}
