.pin-pad {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-sm);
  width: min(100%, 22rem);
  margin: 0 auto;

  > button {
    display: grid;
    place-items: center;
    min-height: clamp(var(--min-target-size), 8vh, 72px);
    border-radius: var(--radius-control);
    font: var(--font-title);

    &[value] {
      background: var(--color-surface-muted);
    }
    &[value='0'] {
      grid-column: 2;
    }
    &:active {
      background: var(--color-divider);
    }
  }

  &:disabled > button {
    opacity: 0.5;
  }
}

.pin-dots {
  display: flex;
  grid-column: 1 / -1;
  justify-content: center;
  gap: var(--space-lg);
  padding: var(--space-xs) 0 var(--space-md);

  > span {
    width: 16px;
    height: 16px;
    border: 2px solid var(--color-border);
    border-radius: var(--radius-round);
  }
  > [data-filled='true'] {
    border-color: var(--color-primary);
    background: var(--color-primary);
  }
}
