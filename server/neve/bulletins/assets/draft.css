/* The layout of the draft page. */

#draft-form {
  container-type: inline-size;
}

@supports (field-sizing: content) {
  #draft-form textarea {
    flex: auto;
    resize: none;
  }
}

.page-header [data-presence-topic] {
  margin: -4px 0 -4px 6px;
}

#draft-errors:not(:has(*)),
#changes:not(:has(*)),
#problems:not(:has(*)) {
  display: none;
}

.draft-origin::after {
  content: ' ·';
}

.changes {
  margin: 0;
  padding: 12px 0 0;
  border-top: 1px solid var(--color-border);
  list-style: none;
}

.changes li + li {
  margin-top: 2px;
}

.webcam-strip {
  display: flex;
  gap: 10px;
  padding-bottom: 6px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  scrollbar-width: thin;
}

.webcam-strip .card {
  flex: 1 0 280px;
  gap: 10px;
  padding-bottom: 10px;
  outline-offset: -2px;
  scroll-snap-align: start;
}

#draft-form .schedule-fields {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(220px, 40%)), 1fr));
}

#phrases {
  width: min(100vw - 24px, 680px);
}

#phrase-list .checkbox {
  padding: 8px 0;
  border-top: 1px solid var(--color-border);
  font-weight: 500;
}

/* While a save is failing, its own notice replaces the console's advice to reload the page. */
.page:has(.notice[data-save-states]:not([hidden])) > .notice-error {
  display: none;
}

.save-notices {
  position: sticky;
  z-index: 3;
  bottom: 12px;
  display: grid;
  gap: 8px;
}

.save-notices .notice {
  max-height: 50vh;
  overflow-y: auto;
  border: 1.5px solid;
  box-shadow: 0 8px 24px rgb(18 32 46 / 25%);
}

.save-notices .actions {
  margin-top: 8px;
}

/* The save state, the buttons and the observations stay in view while the form scrolls. */
@media (width >= 1150px) and (height >= 640px) {
  html {
    scroll-padding-block: 110px 24px;
  }

  .page .page-header {
    position: sticky;
    z-index: 4;
    top: 0;
    margin: -12px;
    padding: 12px;
    background: var(--color-background);
  }

  .draft-aside {
    position: sticky;
    top: 84px;
    max-height: calc(100vh - 84px);
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

@media (width < 560px) {
  /* On a line of its own, the save state cannot wrap and move the form. */
  .draft-origin::after {
    display: block;
    content: '';
  }

  #header-buttons,
  #footer-buttons,
  .page-header > .actions,
  [data-save-and-open] {
    flex: auto;
  }
}

@media (pointer: coarse) {
  .keyboard-hint {
    display: none;
  }
}
