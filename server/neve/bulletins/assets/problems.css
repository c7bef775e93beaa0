/* Problem cards and their scales. */

.problem {
  gap: 4px;
}

.problem-actions {
  display: flex;
}

.problem:first-child [data-problem-action='move'] {
  display: none;
}

.problem-values {
  display: flex;
  flex-flow: row-reverse wrap;
  align-items: center;
  justify-content: center;
  gap: 8px 24px;
  margin-bottom: 8px;
}

.problem-values > * {
  max-width: 100%;
}

.problem-scales {
  display: flex;
  flex: 1 1 300px;
  flex-direction: column;
  gap: 10px;
  min-width: 0;
}

#add-problem {
  min-height: 48px;
  border: 1.5px dashed var(--color-input-border);
  border-radius: var(--radius-card);
}

.field.scale {
  gap: 0;
}

.field.scale > legend {
  margin: 0;
}

.scale output {
  min-height: 1lh;
  font-weight: 700;
}

.scale-steps {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
}

.scale-steps label {
  position: relative;
  padding: 4px 0;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  line-height: 1.2;
  text-align: center;
}

.scale-steps label::before {
  display: block;
  height: 10px;
  margin-bottom: 5px;
  background: var(--color-surface-muted);
  content: '';
}

.scale-steps label + label::before {
  margin-left: 2px;
}

.scale-steps label:first-child::before {
  border-radius: 5px 0 0 5px;
}

.scale-steps label:last-child::before {
  border-radius: 0 5px 5px 0;
}

.scale-steps input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: 6px;
  appearance: none;
  cursor: pointer;
  outline-offset: 0;
}

@media (hover: hover) {
  .scale-steps label:hover::before {
    background: var(--color-accent-on-dark);
  }
}

.scale-steps label:has(:checked) {
  color: var(--color-accent-text);
  font-weight: 700;
}

.scale-steps label:has(:checked)::before {
  background: var(--color-accent);
}

@media (width < 560px) {
  .scale-steps label {
    font-size: 0.6875rem;
  }
}

@media (pointer: coarse) {
  .scale-steps label {
    min-height: 48px;
    padding-top: 8px;
  }
}
