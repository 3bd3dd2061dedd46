.amount-chips {
  display: flex;
  gap: var(--space-sm);
  margin-block: calc(-1 * var(--space-sm));

  > button {
    flex: 1;
    min-height: var(--min-target-size);
    border-radius: var(--radius-control);
    background: var(--color-surface-muted);
    font: var(--font-label);

    &:active {
      background: var(--color-divider);
    }
  }
}
