.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(45%, 220px), 1fr));
  gap: 12px;
}

.photo-grid .card {
  position: relative;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.photo-grid .card:hover {
  border-color: var(--color-accent);
}

.photo-grid .chip {
  position: absolute;
  top: 10px;
  left: 10px;
}

.photo-caption {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.84375rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.photo-full {
  width: 100%;
  max-height: 58vh;
  border-radius: var(--radius-thumbnail);
  background: var(--color-surface-dark);
  object-fit: contain;
}

#photo-picker {
  width: min(100vw - 24px, 1000px);
  /* The search field stays in position while the number of results changes. */
  margin-top: 16px;
}
