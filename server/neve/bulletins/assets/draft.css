/* The draft form's layout, problem cards and scales. */

#draft-form {
  container-type: inline-size;
}

#draft-notices:not(:has(*)),
#changes:not(:has(*)),
#problems:not(:has(*)) {
  display: none;
}

.changes {
  margin: 0;
  padding: 12px 0 0;
  border-top: 1px solid var(--color-border);
  list-style: none;
}

.changes li + li {
  margin-top: 2px;
}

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
  grid-auto-columns: minmax(0, 1fr);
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

#draft-form .schedule-fields {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(220px, 40%)), 1fr));
}

#phrases {
  width: min(100vw - 24px, 680px);
}

#phrase-list .checkbox {
  padding: 8px 0;
  border-top: 1px solid var(--color-border);
  font-weight: 500;
}

.save-notices {
  position: sticky;
  z-index: 3;
  bottom: 12px;
  display: grid;
  gap: 8px;
}

.save-notices .notice {
  max-height: 50vh;
  overflow-y: auto;
  border: 1.5px solid;
  box-shadow: 0 8px 24px rgb(18 32 46 / 25%);
}

.save-notices .actions {
  margin-top: 8px;
}

/* The save state, the buttons and the observations stay in view while the form scrolls. */
@media (width >= 1150px) and (height >= 640px) {
  html {
    scroll-padding-block: 110px 24px;
  }

  .page .page-header {
    position: sticky;
    z-index: 4;
    top: 0;
    margin: -12px;
    padding: 12px;
    background: var(--color-background);
  }

  .draft-aside {
    position: sticky;
    top: 84px;
    max-height: calc(100vh - 96px);
    overflow-y: auto;
    border-radius: var(--radius-card);
    scrollbar-width: thin;
  }
}

@media (width < 560px) {
  #header-buttons,
  #footer-buttons,
  .page-header > .actions,
  [data-save-and-open] {
    flex: auto;
  }

  .scale-steps label {
    font-size: 0.6875rem;
  }
}

@media (pointer: coarse) {
  .scale-steps label {
    min-height: 48px;
    padding-top: 8px;
  }

  .keyboard-hint {
    display: none;
  }
}
