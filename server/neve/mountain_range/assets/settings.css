.bounds-fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.list:empty {
  display: none;
}

.list > .settings-row {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 2fr) auto;
  align-items: start;
}

.settings-row > .button {
  margin-top: 22px;
}

@media (width < 1100px) {
  .list > .settings-row {
    grid-template-columns: minmax(0, 1fr) auto;
  }

  .settings-row > .bilingual {
    grid-column: 1 / -1;
  }
}
