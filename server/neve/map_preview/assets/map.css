map-preview {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

map-preview .map-canvas {
  grid-area: 1 / 1;
  height: clamp(300px, 50vh, 520px);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-thumbnail);
  background: var(--color-surface-muted);
  font: inherit;
}

map-preview .maplibregl-ctrl-group:not(:empty) {
  overflow: hidden;
  border-radius: 12px;
  box-shadow: 0 2px 8px rgb(18 32 46 / 22%);
}

map-preview .maplibregl-ctrl-group button {
  width: 40px;
  height: 40px;
}

map-preview .maplibregl-ctrl-scale {
  border-color: var(--color-text);
  color: var(--color-text);
  font-weight: 700;
}

.map-caption {
  z-index: 1;
  grid-area: 1 / 1;
  place-self: end;
  margin: 8px;
  padding: 1px 8px;
  border-radius: var(--radius-full);
  background: rgb(255 255 255 / 85%);
  color: var(--color-text-secondary);
  font-size: 0.6875rem;
}

.map-legend {
  display: none;
  flex-wrap: wrap;
  gap: 6px;
}

map-preview:has([value='ates']:checked) .map-legend-ates,
map-preview:has([value='slope']:checked) .map-legend-slope {
  display: flex;
}
