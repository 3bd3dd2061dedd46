.message-state {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  width: min(100%, 24rem);
  margin: auto;
  padding: var(--space-xl) var(--space-lg);
  text-align: center;

  > :is(.button, .banner) {
    justify-self: stretch;
  }
}

.message-state-icon {
  width: 72px;
  height: 72px;
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--color-surface-muted);
  color: var(--color-primary);
}
