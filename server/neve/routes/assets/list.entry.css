.route-filters input {
  flex: 3 1 280px;
}

.route-filters select {
  flex: 1 1 160px;
}

.route-summary {
  display: flex;
  align-items: center;
  gap: 12px;
  overflow-wrap: anywhere;
}

.route-summary a {
  margin-right: 4px;
}

.route-summary span.thumbnail {
  display: grid;
  place-items: center;
  color: var(--color-text-secondary);
}

.chip-ascent {
  background: var(--route-ascent-background);
  color: var(--route-ascent-text);
}

.chip-descent {
  background: var(--route-descent-background);
  color: var(--route-descent-text);
}

@media (width < 1100px) {
  .route-table .wide-only {
    display: none;
  }
}
