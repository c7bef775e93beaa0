.line-list {
  max-height: 470px;
  overflow-y: auto;
}

.line-list .checkbox {
  padding: 10px 12px;
  border-radius: var(--radius-thumbnail);
}

.line-list .checkbox:hover {
  background: var(--color-surface-subtle);
}

.line-list .checkbox:has(:checked) {
  background: var(--color-accent-background);
  color: var(--color-accent-text);
}
