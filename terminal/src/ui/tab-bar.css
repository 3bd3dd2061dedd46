.tab-bar {
  display: flex;
  border-top: 1px solid var(--color-divider);
  background: var(--color-surface);

  > a {
    position: relative;
    display: grid;
    flex: auto;
    place-items: center;
    min-width: var(--min-target-size);
    padding: var(--space-sm) var(--space-xs) var(--space-xs);
    border: solid transparent;
    border-width: 3px 0 0;
    color: var(--color-text-muted);
    font: var(--font-caption);
    font-weight: 600;
    outline-offset: -3px;

    &:active {
      background: var(--color-surface-muted);
    }
    &[aria-current] {
      border-color: currentColor;
      color: var(--color-primary);
    }
  }

  @media (width >= 45rem) {
    flex-direction: column;
    overflow-y: auto;
    border-top: 0;
    border-right: 1px solid var(--color-divider);

    > a {
      flex: none;
      padding: var(--space-lg);
      border-width: 0 0 0 3px;
    }
  }
}

.tab-badge {
  position: absolute;
  top: calc(50% - 1.6rem);
  left: calc(50% + var(--space-xs));
  min-width: 1.25rem;
  padding: 0 var(--space-xs);
  border-radius: var(--radius-round);
  background: var(--color-accent);
  color: var(--color-on-accent);
  text-align: center;
}
