* {
  box-sizing: border-box;
  margin: 0;
  /* Turns off hinting, which on Linux joins the dot of Barlow's "i" to its stem. */
  text-rendering: geometricPrecision;
}
body {
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
  color: var(--color-text);
  background: var(--color-background);
}
h2,
h3 {
  font: var(--font-label);
}
strong {
  font-weight: 600;
}
small {
  display: block;
  font: inherit;
  color: var(--color-text-muted);
}
ul,
ol {
  padding: 0;
  list-style: none;
}
svg {
  flex: none;
}

button,
select,
a {
  min-height: var(--space-xxl);
  padding: 0 var(--space-md);
  font: inherit;
  font-weight: 600;
  color: inherit;
  background: transparent;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  cursor: pointer;
}
button,
a {
  display: inline-flex;
  flex: none;
  gap: var(--space-sm);
  align-items: center;
  justify-content: center;
  white-space: nowrap;
  text-decoration: none;
}
button:hover,
a:hover {
  opacity: 0.85;
}
button:active,
button:disabled {
  opacity: 0.6;
}
label {
  display: grid;
  flex: 1;
  color: var(--color-text-muted);
}
select {
  padding: 0 var(--space-xs);
  color: var(--color-text);
  background: var(--color-surface);
}

.primary {
  color: var(--color-on-primary);
  background: var(--color-primary);
  border: 0;
}
.accent {
  color: var(--color-on-accent);
  background: var(--color-accent);
  border: 0;
}
.copy {
  padding: 0 var(--space-sm);
  background: var(--color-surface-muted);
  border: 0;
}
.link {
  min-height: var(--space-xl);
  padding: 0;
  color: var(--color-primary);
  text-decoration: underline;
  font-weight: 400;
  border: 0;
}

.cluster,
.row {
  display: flex;
  gap: var(--space-sm);
  align-items: center;
}
.cluster {
  flex-wrap: wrap;
}
.row {
  justify-content: space-between;
}

.status {
  display: flex;
  gap: var(--space-xs);
  align-items: center;
  font-weight: 600;
  &.pending {
    color: var(--color-warning);
  }
  &.succeeded {
    color: var(--color-success);
  }
  &.failed {
    color: var(--color-danger);
  }
}

[role='alert'] {
  padding: var(--space-sm) var(--space-lg);
  color: var(--color-danger);
  background: var(--color-danger-surface);
}

.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: hidden;
  background: var(--color-surface);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-panel);
  header,
  li,
  footer,
  .empty {
    padding: var(--space-sm) var(--space-lg);
  }
  ul,
  li + li,
  footer,
  .empty {
    border-top: 1px solid var(--color-divider);
  }
  h2 svg {
    color: var(--color-primary);
  }
  .empty {
    color: var(--color-text-muted);
  }
  .inbox {
    max-height: 9.5rem;
    overflow-y: auto;
  }
}
