/* The pages of feeds, stations and webcams. */

.source-layout,
.source-tiles {
  display: grid;
  gap: var(--gap);
}

.source-layout {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  align-items: start;
}

.source-tiles {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 320px), 1fr));
}

.source-tiles > :has(> .empty-state) {
  grid-column: 1 / -1;
}

.source-tiles .facts {
  grid-template-columns: 1fr 1fr;
}

.source-tiles .source-actions {
  margin-top: auto;
}

.source-layout .hint {
  overflow-wrap: anywhere;
}

/* The page focuses the result only to scroll to it and announce it. */
#preview {
  outline: none;
}

.preview-image {
  border-radius: var(--radius-thumbnail);
}

.missing-image {
  display: grid;
  place-content: center;
  color: var(--color-text-secondary);
}

.stale-reading {
  color: var(--color-text-secondary);
}

.column-table th,
.column-table td {
  padding-block: 6px;
}

.column-table td:last-child {
  width: 34%;
}

.report .inline-form {
  margin-left: auto;
}

.report .thumbnail {
  display: block;
}

.report .row {
  margin-top: 8px;
}

@media (width < 560px) {
  .column-table tr {
    display: grid;
    grid-template-columns: 1fr 1fr;
    column-gap: 8px;
  }

  .table.column-table tr > :is(th, td) {
    width: auto;
    padding-inline: 0;
  }

  .column-table thead th:first-child {
    display: none;
  }

  .column-table tbody th {
    grid-column: 1 / -1;
    padding-bottom: 0;
  }
}
