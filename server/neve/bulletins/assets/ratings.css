/* The rating grid: one block per day, or three columns that share their band names. */

.rating-grid {
  display: grid;
  gap: 20px;
}

.rating-day {
  display: grid;
  gap: 8px;
}

.rating-day h3 {
  color: var(--color-accent-text);
  font-size: 0.8125rem;
}

.band-rating {
  position: relative;
  display: grid;
  align-content: start;
  gap: 4px;
}

.band-name {
  font-size: 0.875rem;
  line-height: 1.2;
}

.rating-options {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 4px;
}

.rating-options label {
  position: relative;
  display: grid;
  place-items: center;
  height: 38px;
  border-radius: 9px;
  font: 700 1.25rem/1 var(--font-display);
}

.rating-options label:not(:has(:checked)) {
  background: var(--color-surface-subtle);
  color: var(--color-text-secondary);
}

.rating-options label:hover,
.rating-options .danger-unrated:has(:checked) {
  box-shadow: inset 0 0 0 2px var(--color-text-secondary);
}

.rating-options input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
  outline-offset: 1px;
}

.band-rating select {
  min-height: 36px;
  padding-block: 4px;
}

.band-rating:not(:has(.danger-unrated :checked)) select {
  display: none;
}

.band-rating:has(.field-error) label {
  box-shadow: inset 0 0 0 1.5px var(--color-error);
}

/* The message takes no space, so that the grid does not move when it disappears. */
.band-rating .field-messages {
  position: absolute;
  top: -2px;
  right: 0;
}

@container (width >= 700px) {
  .rating-grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8px 16px;
    padding-left: 120px;
  }

  .rating-day {
    grid-row: span 4;
    grid-template-rows: subgrid;
  }

  .band-name {
    position: absolute;
    left: -120px;
    display: none;
    align-items: center;
    width: 114px;
    height: 38px;
  }

  .rating-day:first-child .band-name {
    display: flex;
  }
}

/* Without room beside the band's name, the outline and the list of errors remain. */
@container (width < 360px) or (width >= 700px) {
  .band-rating .field-messages {
    display: none;
  }
}

@media (pointer: coarse) {
  .rating-options label,
  .band-rating select {
    height: 48px;
  }
}
