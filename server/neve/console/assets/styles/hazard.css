/* Danger ratings and ATES classes. */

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
