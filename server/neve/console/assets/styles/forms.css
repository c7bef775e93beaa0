/* Inputs, their labels and their messages. */

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

:where(input:not([type='checkbox'], [type='radio'], [type='range'])),
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 44px;
  padding: 10px 13px;
  border: 1px solid var(--color-input-border);
  border-radius: 11px;
  background: var(--color-surface);
  color: var(--color-text);
  font: inherit;
  font-weight: 500;
}

:is(input:not([type='checkbox'], [type='radio'], [type='range']), select, textarea):focus-visible {
  outline-offset: -1px;
}

select:not([multiple]) {
  padding-right: 36px;
  background-image: url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 12 8"><path d="m1 1.5 5 5 5-5" fill="none" stroke="%234c5b69" stroke-width="2"/></svg>');
  background-position: right 13px center;
  background-repeat: no-repeat;
  background-size: 12px;
  text-overflow: ellipsis;
  appearance: none;
}

textarea {
  min-height: calc(2lh + 22px);
  max-height: 75vh;
  field-sizing: content;
  resize: vertical;
}

textarea[rows] {
  min-height: calc(attr(rows type(<number>)) * 1lh + 22px);
}

:is(input, select, textarea):is(:disabled, [readonly]) {
  background: var(--color-background);
}

input {
  accent-color: var(--color-accent);
}

input[type='file'] {
  padding: 14px;
  border-style: dashed;
  background: var(--color-background);
  color: var(--color-text-secondary);
  cursor: pointer;
}

::file-selector-button {
  margin-right: 12px;
  padding: 9px 16px;
  border: 1px solid var(--color-accent);
  border-radius: var(--radius-full);
  background: var(--color-surface);
  color: var(--color-accent-text);
  font: inherit;
  font-size: 0.84375rem;
  font-weight: 800;
  cursor: pointer;
}

[aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
  box-shadow: 0 0 0 1px var(--color-error);
}

.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.field > legend {
  margin-bottom: 4px;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 150px), 1fr));
  gap: 12px;
}

.filter-form {
  display: flex;
  align-items: center;
  gap: 8px;
  min-width: 0;
}

.field-messages:empty,
.field-error:empty {
  display: none;
}

.field-error {
  color: var(--color-error);
  font-size: 0.84375rem;
  font-weight: 700;
}

.field-error .icon {
  margin-right: 6px;
}

.legend {
  margin-bottom: 4px;
  padding: 0;
  font-weight: 800;
}

.bilingual > .hint {
  margin-bottom: 8px;
}

.bilingual .field-row,
.field-row:has([type='datetime-local']) {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr));
}

.fallback-hint {
  display: none;
}

.bilingual:has([placeholder]:not(:placeholder-shown)) :placeholder-shown + .fallback-hint {
  display: block;
}

.input-with-unit {
  position: relative;
}

.input-with-unit input {
  padding-right: 56px;
}

.input-with-unit span {
  position: absolute;
  top: 50%;
  right: 13px;
  color: var(--color-text-secondary);
  pointer-events: none;
  translate: 0 -50%;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 32px;
  font-weight: 700;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
}

.field-checkbox {
  gap: 0;
}

.field-checkbox .field-messages {
  padding-left: 30px;
}

.segments {
  display: flex;
  flex-wrap: wrap;
  gap: 3px;
  width: fit-content;
  padding: 3px;
  border-radius: 22px;
  background: var(--color-surface-subtle);
}

.segments label {
  position: relative;
  display: grid;
  flex: auto;
  place-items: center;
  min-height: 38px;
  padding: 4px 16px;
  border-radius: 19px;
  color: var(--color-text-secondary);
  font-size: 0.875rem;
  font-weight: 700;
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.segments label:has(:checked) {
  background: var(--color-surface-dark);
  color: var(--color-text-on-dark);
}

@media (pointer: coarse) {
  /* iOS zooms in on a focused input whose text is smaller than 16px. */
  input,
  select,
  textarea {
    font-size: 1rem;
  }

  .checkbox,
  .segments label {
    min-height: 44px;
  }
}
