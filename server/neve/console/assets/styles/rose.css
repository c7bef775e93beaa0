/* The aspect × band rose. Each cell is a label that covers the rose and is rotated to its aspect. */

.rose {
  position: relative;
  width: 240px;
  max-width: 100%;
  overflow: clip;
  aspect-ratio: 1;
}

.rose-field {
  flex: none;
  max-width: 100%;
}

.rose-field .field-messages {
  max-width: 240px;
}

.rose-figure {
  flex: none;
  width: 140px;
}

.rose text,
.rose-figure text {
  fill: var(--color-text-secondary);
  font-size: 12px;
  font-weight: 700;
  text-anchor: middle;
  dominant-baseline: central;
}

.rose-figure text {
  font-size: 16px;
}

.rose polygon,
.rose-figure polygon {
  fill: var(--color-surface-muted);
  stroke: var(--color-surface);
  stroke-linejoin: round;
  stroke-width: 2;
}

.rose-cell {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

.rose-cell polygon,
.rose-cell input {
  cursor: pointer;
  pointer-events: auto;
}

.rose-cell input {
  position: absolute;
  left: 47%;
  width: 6%;
  height: 6%;
  margin: 0;
  opacity: 0;
}

.rose-cell:hover polygon {
  fill: var(--color-accent-on-dark);
}

.rose-cell:has(:checked) polygon,
.rose-figure .selected {
  fill: var(--color-accent);
}

.rose-cell:has(:focus-visible) {
  z-index: 1;
}

.rose-cell:has(:focus-visible) polygon {
  stroke: var(--color-text);
}

.rose-alpine input {
  top: 36%;
}

.rose-treeline input {
  top: 26.5%;
}

.rose-below input {
  top: 16%;
}

.rose-NE {
  rotate: 45deg;
}

.rose-E {
  rotate: 90deg;
}

.rose-SE {
  rotate: 135deg;
}

.rose-S {
  rotate: 180deg;
}

.rose-SW {
  rotate: 225deg;
}

.rose-W {
  rotate: 270deg;
}

.rose-NW {
  rotate: 315deg;
}

@media (pointer: coarse) {
  .rose {
    width: 340px;
  }
}
