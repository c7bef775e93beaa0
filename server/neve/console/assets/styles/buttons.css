.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 6px 22px;
  border: 1.5px solid transparent;
  border-radius: var(--radius-full);
  background: none;
  font: inherit;
  font-size: 0.90625rem;
  font-weight: 800;
  line-height: 1.2;
  text-align: center;
  cursor: pointer;
}

.button:hover {
  text-decoration: none;
}

.button:active,
[aria-busy] .button {
  opacity: 0.75;
}

.button:disabled {
  opacity: 0.35;
  pointer-events: none;
}

.button-primary {
  background: var(--color-accent);
  color: var(--color-text-on-dark);
}

.button-primary:hover {
  background: var(--color-accent-text);
}

.button-secondary {
  border-color: var(--color-accent);
  color: var(--color-accent-text);
}

.button-secondary:hover {
  background: var(--color-accent-background);
}

.button-quiet {
  min-height: 40px;
  padding: 4px 15px;
  border: 1px solid var(--color-border);
  background: var(--color-surface);
  color: var(--color-text);
  font-size: 0.84375rem;
  font-weight: 700;
}

.button-icon {
  flex: none;
  width: 40px;
  min-height: 40px;
  padding: 0;
  color: var(--color-text-secondary);
}

.button-quiet:hover,
.button-icon:hover {
  background: var(--color-surface-subtle);
}

.inline-form {
  display: inline-flex;
}

@media (pointer: coarse) {
  .button {
    min-width: 48px;
    min-height: 48px;
  }
}
