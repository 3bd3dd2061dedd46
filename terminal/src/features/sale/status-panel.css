.status-panel {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-lg);
  text-align: center;
  container-type: inline-size;

  &[data-tone='waiting'] {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }
  &[data-tone='paid'] {
    background: var(--color-success);
    color: var(--color-on-status);
  }
  &[data-tone='unpaid'] {
    background: var(--color-danger);
    color: var(--color-on-status);
  }
  &[data-tone='neutral'] {
    background: var(--color-surface-muted);
  }

  > svg {
    width: auto;
    height: clamp(3rem, 13vh, 9rem);
  }

  /* As wide as the panel allows: a bold Barlow letter is about 0.55 em wide. */
  & h1 {
    font-size: min(180cqw / var(--character-count), 18vh);
    line-height: 1.1;
  }
}

.status-actions {
  width: min(100%, 36rem);
  margin: 0 auto;
  padding: var(--space-md) var(--space-lg);

  > .banner {
    width: 100%;
  }
}
