/* Lists, tables, figures, tabs and pagination. */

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

.list-wrapping > li {
  flex-wrap: wrap;
  row-gap: 6px;
}

.list-wrapping > li > .grow {
  flex-basis: 210px;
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
  grid-template-columns: repeat(auto-fit, minmax(112px, 1fr));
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
