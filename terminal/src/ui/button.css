.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 52px;
  padding: var(--space-sm) var(--space-lg);
  border-radius: var(--radius-control);
  font: var(--font-label);

  &[data-variant='primary'] {
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
  &[data-variant='accent'] {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }
  &[data-variant='danger'] {
    background: var(--color-danger);
    color: var(--color-on-status);
  }
  &[data-variant='secondary'] {
    border: 1px solid var(--color-border);
    background: var(--color-surface);
    color: var(--color-text);
  }
  &[data-variant='quiet'] {
    min-height: var(--min-target-size);
    color: var(--color-primary);
  }
  &:active {
    opacity: 0.75;
  }
  &:disabled {
    opacity: 0.55;
    cursor: default;
  }
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--min-target-size);
  height: var(--min-target-size);
  border-radius: var(--radius-round);

  &:active {
    background: var(--color-surface-muted);
  }
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  > * {
    flex: auto;
  }
}

.spinner {
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
