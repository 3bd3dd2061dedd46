* {
  box-sizing: border-box;
  margin: 0;
  /* Turns off hinting, which on Linux joins the dot of Barlow's "i" to its stem. */
  text-rendering: geometricPrecision;
  /* Important, because each use of the font shorthand resets it. */
  font-variant-numeric: tabular-nums !important;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

h1 {
  font: var(--font-title);
}
h2 {
  font: var(--font-heading);
}
strong {
  font-weight: 600;
}

ul {
  padding: 0;
  list-style: none;
}
svg {
  flex: none;
}
a {
  color: inherit;
  text-decoration: none;
}

button,
input,
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
  touch-action: manipulation;
}

:focus-visible {
  outline: 3px solid var(--color-primary);
  outline-offset: 2px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}
.muted {
  color: var(--color-text-muted);
}
.caption {
  color: var(--color-text-muted);
  font: var(--font-caption);
}
.centered {
  text-align: center;
}

.panel {
  padding: var(--space-lg);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-panel);
  background: var(--color-surface);
}

.brand-panel {
  display: grid;
  gap: var(--space-xs);
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-brand);
  color: var(--color-on-brand);
  text-align: center;
  container-type: inline-size;
}

@media print {
  body {
    background: none;
  }
  .screen-only {
    display: none !important;
  }
}
