/* Cards, buttons, chips, notices, lists, tables and dialogs. */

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

.danger {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
}

.danger-numeral {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 30px;
  height: 34px;
  border-radius: 8px;
  font: 700 1.1875rem/1 var(--font-display);
}

.danger-1 {
  background: var(--danger-1-fill);
  color: var(--danger-1-numeral);
}

.danger-2 {
  background: var(--danger-2-fill);
  color: var(--danger-2-numeral);
}

.danger-3 {
  background: var(--danger-3-fill);
  color: var(--danger-3-numeral);
}

.danger-4 {
  background: var(--danger-4-fill);
  color: var(--danger-4-numeral);
}

.danger-5 {
  background: var(--danger-5-fill);
  color: var(--danger-5-numeral);
}

.danger-unrated {
  background: var(--danger-unrated-fill);
  color: var(--danger-unrated-numeral);
}

.ates-symbol {
  flex: none;
  width: 10px;
  height: 10px;
}

.ates-simple {
  border-radius: 50%;
  background: var(--ates-simple);
}

.ates-challenging {
  background: var(--ates-challenging);
}

.ates-complex {
  background: var(--ates-complex);
  transform: rotate(45deg) scale(0.9);
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.list > li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 11px 0;
  border-top: 1px solid var(--color-border);
}

.list > li:last-child {
  padding-bottom: 0;
}

.card > .list:first-child > li:first-child {
  padding-top: 0;
  border-top: 0;
}

.grow {
  flex: 1;
  min-width: 0;
}

.table-scroll {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}

.table th,
.table td {
  padding: 10px 8px;
  text-align: left;
}

.table tr > :first-child {
  padding-left: 0;
}

.table tr > :last-child {
  padding-right: 0;
}

.table thead th {
  padding-top: 4px;
  color: var(--color-text-secondary);
  font-size: 0.71875rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.table tbody tr {
  border-top: 1px solid var(--color-border);
}

.table .numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.table .chip,
.nowrap {
  white-space: nowrap;
}

.table .actions {
  flex-wrap: nowrap;
  justify-content: flex-end;
  gap: 4px;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(96px, 1fr));
  gap: 8px;
}

.facts > div {
  padding: 10px 12px;
  border-radius: var(--radius-thumbnail);
  background: var(--color-background);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  border-bottom: 1px solid var(--color-border);
}

.tabs a {
  padding: 12px 0 10px;
  border-bottom: 3px solid transparent;
  color: var(--color-text-secondary);
  text-decoration: none;
}

.tabs a:hover,
.tabs a[aria-current] {
  border-color: var(--color-accent);
  color: var(--color-accent-text);
}

.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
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

@media (pointer: coarse) {
  .button {
    min-width: 48px;
    min-height: 48px;
  }
}
