.banner {
  display: flex;
  gap: var(--space-sm);
  padding: var(--space-md);
  border-radius: var(--radius-control);
  text-align: start;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  padding: 2px var(--space-sm);
  border-radius: var(--radius-round);
  font: var(--font-caption);
  font-weight: 600;
}

.banner,
.badge {
  &[data-tone='info'] {
    background: var(--color-surface-muted);
    color: var(--color-text);
  }
  &[data-tone='success'] {
    background: var(--color-success-surface);
    color: var(--color-success);
  }
  &[data-tone='warning'] {
    background: var(--color-warning-surface);
    color: var(--color-warning);
  }
  &[data-tone='danger'] {
    background: var(--color-danger-surface);
    color: var(--color-danger);
  }
}
