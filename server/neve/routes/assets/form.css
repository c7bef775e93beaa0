.route-profile svg {
  display: block;
  width: 100%;
  height: 96px;
  margin: 6px 0;
  overflow: visible;
}

.route-profile polygon {
  shape-rendering: crispedges;
}

.route-profile polyline {
  fill: none;
  stroke: var(--color-text);
  stroke-linejoin: round;
  stroke-width: 2;
  vector-effect: non-scaling-stroke;
}

.route-profile figcaption {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  text-align: center;
}

.route-ratings .segments {
  width: 100%;
}

.route-ratings .segments label {
  padding-inline: 10px;
}

.route-cells .rose,
.route-cells .button {
  align-self: center;
}

.route-cells .rose-field .field-messages {
  max-width: none;
}

#route-photos:not(:has(li)) {
  display: none;
}

.list > .route-photo {
  display: grid;
  grid-template-columns: 150px minmax(0, 1fr);
  align-items: start;
  gap: 0 16px;
}

.route-photo img {
  display: block;
  width: 100%;
  border-radius: var(--radius-thumbnail);
  aspect-ratio: 3 / 2;
  object-fit: cover;
}

.route-photo-actions {
  display: flex;
  justify-content: center;
}

.route-photo:first-child [data-action='moveUp'],
.route-photo:last-child [data-action='moveDown'] {
  opacity: 0.35;
  pointer-events: none;
}

@media (width < 520px) {
  .list > .route-photo {
    grid-template-columns: minmax(0, 1fr);
  }
}
