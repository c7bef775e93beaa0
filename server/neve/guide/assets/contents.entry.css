#chapters > .card {
  scroll-margin-top: var(--gap);
}

.icon-buttons {
  display: flex;
  flex: none;
}

.thumbnail.text-thumbnail {
  display: grid;
  place-items: center;
  background: var(--color-accent-background);
  color: var(--color-accent);
}
