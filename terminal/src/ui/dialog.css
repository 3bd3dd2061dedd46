.dialog {
  width: min(100%, 28rem);
  max-width: none;
  max-height: 100dvh;
  margin: auto auto 0;
  padding: var(--space-xl) var(--space-lg) var(--space-sm);
  border: 0;
  border-radius: var(--radius-card) var(--radius-card) 0 0;
  background: var(--color-surface);
  color: inherit;

  & h2 {
    outline: 0;
  }
  &::backdrop {
    background: var(--color-scrim);
  }

  @media (width >= 45rem) {
    margin: auto;
    border-radius: var(--radius-card);
  }
}
