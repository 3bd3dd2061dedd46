.choice-group {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  > legend {
    padding: 0 0 var(--space-xs);
    font: var(--font-label);
  }
  > p {
    width: 100%;
  }

  > label {
    display: flex;
    flex: 1 1 8rem;
    align-items: center;
    gap: var(--space-sm);
    min-height: var(--min-target-size);
    padding: var(--space-sm) var(--space-md);
    border: 1px solid var(--color-border);
    border-radius: var(--radius-control);
    background: var(--color-surface);
    cursor: pointer;

    > input {
      flex: none;
      width: 20px;
      height: 20px;
      accent-color: var(--color-primary);
    }
    > span {
      display: grid;
    }
    &:active {
      background: var(--color-surface-muted);
    }
    &:has(:checked) {
      outline: 2px solid var(--color-primary);
      outline-offset: -2px;
      background: var(--color-success-surface);
    }
    &:has(:disabled) {
      border-style: dashed;
      background: none;
      color: var(--color-text-muted);
      cursor: default;
    }
  }
}
