/* The page editor. The preview follows the app's components/guide/markdownStyles.js. */

textarea.markdown-source {
  font-family: ui-monospace, monospace;
  field-sizing: fixed;
}

.list.syntax-list > li {
  padding-block: 7px;
}

.markdown {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 14px;
  padding: 16px;
  overflow-x: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-thumbnail);
  line-height: 1.55;
}

.markdown:empty::before {
  color: var(--color-text-secondary);
  content: attr(data-placeholder);
}

.markdown :is(h1, h2, h3, h4, h5, h6) {
  margin: 4px 0 -6px;
  font: 700 1.25rem/1.2 var(--font-display);
}

.markdown :is(h1, h2) {
  font-size: 1.5rem;
}

.markdown :is(ul, ol) {
  margin: 0;
  padding-left: 22px;
}

.markdown li + li {
  margin-top: 6px;
}

.markdown ::marker {
  color: var(--color-accent);
  font-weight: 800;
}

.markdown strong {
  font-weight: 800;
}

.markdown em {
  font-style: normal;
  font-weight: 700;
}

.markdown blockquote {
  margin: 0;
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--color-accent-background);
  color: var(--color-accent-text);
  font-weight: 700;
}

.markdown img {
  display: block;
  width: 100%;
  border-radius: var(--radius-card);
}

.markdown small {
  display: block;
  margin-top: 6px;
  color: var(--color-text-secondary);
}

.markdown table {
  overflow: hidden;
  border-radius: var(--radius-thumbnail);
  border-collapse: collapse;
  background: var(--color-background);
  font-size: 0.875rem;
}

.markdown :is(th, td) {
  padding: 9px 12px;
  border-bottom: 2px solid var(--color-surface);
  text-align: left;
}

.markdown th {
  background: var(--color-surface-dark);
  color: var(--color-text-on-dark);
}
