.switch {
  flex: none;
  height: var(--min-target-size);

  > span {
    display: block;
    width: 56px;
    padding: var(--space-xs);
    border-radius: var(--radius-round);
    background: var(--color-border);
  }

  > span::before {
    content: '';
    display: block;
    width: 24px;
    height: 24px;
    border-radius: var(--radius-round);
    background: var(--color-surface);
    transition: translate 120ms;
  }

  &[aria-checked='true'] > span {
    background: var(--color-primary);
  }
  &[aria-checked='true'] > span::before {
    translate: 24px;
  }
  &:is(:active, :disabled) {
    opacity: 0.6;
  }
}
