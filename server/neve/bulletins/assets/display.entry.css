/* Read-only views of a bulletin. */

.card.bulletin-hero {
  container-type: inline-size;
  padding: 20px;
  border: 0;
  border-radius: var(--radius-hero);
  background: linear-gradient(160deg, var(--color-surface-dark), var(--color-surface-dark-raised));
  color: var(--color-text-on-dark);
}

.bulletin-hero h2 {
  font-size: 1.625rem;
  line-height: 1.15;
}

.bulletin-hero .label {
  color: var(--color-accent-on-dark);
}

.bulletin-hero .muted,
.bulletin-hero .table thead th {
  color: var(--color-text-secondary-on-dark);
}

.bulletin-hero .table tbody tr {
  border-color: var(--color-border-on-dark);
}

.bulletin-hero .danger-5 {
  box-shadow: 0 0 0 1.5px var(--color-text-on-dark);
}

.bulletin-hero :focus-visible {
  outline-color: var(--color-accent-on-dark);
}

.rating-table {
  table-layout: fixed;
}

.table.rating-table :is(th, td) {
  padding-block: 6px;
  line-height: 1.2;
}

.rating-row {
  display: flex;
  flex: none;
  gap: 3px;
}

.problem-summary {
  display: flex;
  align-items: center;
  gap: 20px;
}

.card.preview-special_warning {
  border: 2px solid var(--danger-4-fill);
}

.card.confirmations {
  border: 2px solid var(--color-accent);
}

.confirmations .checkbox {
  font-weight: 500;
}

.confirmations .actions {
  justify-content: flex-end;
}

@container (width < 540px) {
  .rating-table .danger {
    flex-direction: column;
    align-items: flex-start;
    gap: 3px;
    font: 700 clamp(0.75rem, 4.4cqi, 1rem) / 1.2 var(--font-display);
  }

  .table.rating-table tbody th {
    padding-right: 0;
    font-size: clamp(0.75rem, 4.2cqi, 0.875rem);
  }

  .table.rating-table :is(td, thead th) {
    padding-inline: 4px 0;
    font-size: 0.6875rem;
    letter-spacing: 0;
  }
}

/* Subgrid rows align each French card with its English counterpart. */
@media (width >= 1000px) {
  .columns.previews {
    row-gap: 0;
  }

  .previews > .stack {
    display: grid;
    grid-row: span 20;
    grid-template: subgrid / minmax(0, 1fr);
    gap: 0;
  }

  .previews .card {
    margin-bottom: var(--gap);
  }
}
