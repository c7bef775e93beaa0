/* Cards, chips, notices, progress bars and dialogs. */

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  padding: 16px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: 0 2px 6px rgb(18 32 46 / 6%);
}

a.card {
  color: inherit;
  font-weight: inherit;
  text-decoration: none;
}

a.card:hover {
  border-color: var(--color-accent);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}

.card-header > :first-child {
  flex: 1 1 140px;
  min-width: 0;
}

.card-image {
  width: calc(100% + 32px);
  max-width: none;
  margin: -16px -16px 0;
  border-radius: 19px 19px 0 0;
  aspect-ratio: 16 / 9;
  background: var(--color-surface-muted);
  object-fit: cover;
}

.thumbnail {
  flex: none;
  width: 64px;
  height: 48px;
  border-radius: 10px;
  background: var(--color-surface-muted);
  object-fit: cover;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  padding: 3px 10px;
  border-radius: var(--radius-full);
  font-size: 0.78125rem;
  font-weight: 700;
}

.chip-neutral {
  background: var(--color-surface-subtle);
  color: var(--color-text-secondary);
}

.chip-accent,
.notice {
  background: var(--color-accent-background);
  color: var(--color-accent-text);
}

.chip-alert,
.notice-error {
  background: var(--color-error-background);
  color: var(--color-error);
}

.notice {
  display: flex;
  grid-column: 1 / -1;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-thumbnail);
  font-size: 0.875rem;
  font-weight: 700;
}

.notices {
  display: contents;
}

.notice > .icon {
  margin-top: 0.22em;
}

.notice > div {
  flex: 1;
  min-width: 0;
}

.notice a:not(.button) {
  color: inherit;
  text-decoration: underline;
}

.notice ul {
  margin: 4px 0 0;
  padding-left: 18px;
  font-weight: 500;
}

.icon-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 0.85em;
  background: var(--color-accent-background);
  color: var(--color-accent);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 10px;
  max-width: 460px;
  margin: auto;
  padding: 36px 8px;
  text-align: center;
}

.empty-state .icon-badge {
  font-size: 1.5rem;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  appearance: none;
  background: var(--color-surface-muted);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--color-accent);
}

progress::-moz-progress-bar {
  background: var(--color-accent);
}

dialog {
  width: min(100vw - 24px, 460px);
  padding: 24px;
  border: 0;
  border-radius: var(--radius-hero);
  color: inherit;
  box-shadow: 0 12px 40px rgb(18 32 46 / 30%);
}

dialog::backdrop {
  background: rgb(18 32 46 / 50%);
}

dialog .actions {
  justify-content: flex-end;
}

dialog .actions .button {
  min-height: 48px;
  padding-inline: 22px;
}
