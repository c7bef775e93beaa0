/* The page frame and the layout primitives. */

.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}

.skip-link:focus {
  position: fixed;
  z-index: 10;
  top: 8px;
  left: 8px;
  background: var(--color-surface);
}

.sidebar {
  background: var(--color-surface-dark);
}

.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 20px 12px 12px;
  overflow-y: auto;
  scrollbar-color: var(--color-border-on-dark) transparent;
}

.sidebar-header,
.public-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
}

.sidebar nav > div + div {
  padding-top: 6px;
  border-top: 1px solid var(--color-surface-dark-raised);
}

.sidebar-footer {
  margin-top: auto;
}

a.brand {
  padding: 0 12px;
  color: var(--color-text-on-dark);
  font: 700 2.125rem/1.2 var(--font-display);
  text-decoration: none;
}

.nav-link {
  display: flex;
  align-items: center;
  gap: 11px;
  width: 100%;
  min-height: 40px;
  padding: 6px 12px;
  border: 0;
  border-radius: var(--radius-thumbnail);
  background: none;
  color: #c9d6e0;
  font: inherit;
  font-size: 0.90625rem;
  font-weight: 700;
  text-align: left;
  cursor: pointer;
}

.nav-link:hover {
  background: rgb(255 255 255 / 6%);
  color: var(--color-text-on-dark);
  text-decoration: none;
}

.nav-link[aria-current] {
  background: rgb(143 224 247 / 14%);
  color: var(--color-accent-on-dark);
}

.nav-link:focus-visible,
.brand:focus-visible {
  outline-color: var(--color-accent-on-dark);
  outline-offset: -2px;
}

.menu-button {
  display: none;
  width: auto;
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  width: 100%;
  max-width: 1440px;
  margin: 0 auto;
  padding: 24px 28px 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
  min-height: 56px;
}

.page-header > * {
  min-width: 0;
  max-width: 100%;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap);
  min-width: 0;
}

.row,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.actions:empty {
  display: none;
}

.row-between {
  justify-content: space-between;
}

.row-tight {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 8px;
  overflow-wrap: anywhere;
}

.narrow {
  max-width: 520px;
}

.centered {
  align-self: center;
  text-align: center;
}

.with-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 18px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  gap: var(--gap);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 230px), 1fr));
  gap: var(--gap);
}

.public-page {
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  padding: 20px 12px 14vh;
  background: linear-gradient(var(--color-surface-dark) 20%, #17475f);
  isolation: isolate;
}

.card.public-card {
  width: min(100%, 420px);
  margin: auto;
  padding: clamp(20px, 5vw, 32px);
  border-radius: var(--radius-hero);
  gap: var(--gap);
}

.ridges {
  position: absolute;
  z-index: -1;
  bottom: 0;
  left: 0;
  width: 100%;
  height: max(46vh, 30vw);
  max-height: 100%;
}

.ridge-far {
  fill: #24566f;
}

.ridge-snow {
  fill: #cfe9f3;
}

.ridge-near {
  fill: var(--color-surface-dark);
}

@media (width < 1150px) {
  .with-aside {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 820px) {
  .shell {
    display: block;
  }

  .sidebar {
    border-bottom: 2px solid var(--color-header-line);
  }

  .sidebar-content {
    height: auto;
    padding: 6px 4px;
  }

  .nav-link {
    min-height: 48px;
  }

  .menu-button {
    display: flex;
  }

  .sidebar:has(.menu-button[aria-expanded='false']) nav {
    display: none;
  }

  .page {
    padding: 16px 12px 40px;
  }
}
