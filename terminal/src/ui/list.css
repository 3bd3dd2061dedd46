.list-row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  width: 100%;
  min-height: 60px;
  padding: var(--space-sm) 0;
  border-bottom: 1px solid var(--color-divider);
  text-align: start;

  > svg:first-child {
    margin-right: var(--space-xs);
  }
}

button.list-row:active {
  background: var(--color-surface-muted);
}

.list-row-text {
  display: grid;
  flex: 1;
}
