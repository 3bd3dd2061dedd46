.text-field {
  display: grid;
  align-content: start;
  gap: var(--space-xs);

  > label {
    font: var(--font-label);
  }
  &[data-variant='figure'] input {
    font: var(--font-title);
  }
}

.text-field-control {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding-right: var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  white-space: nowrap;

  > input {
    flex: 1;
    width: 0;
    min-height: 52px;
    padding-left: var(--space-md);
    outline: 0;
  }
  > input::placeholder {
    color: var(--color-border);
    font-weight: 400;
  }
  > input::-webkit-search-cancel-button {
    filter: grayscale(1);
  }
  &:focus-within {
    outline: 3px solid var(--color-primary);
    outline-offset: -1px;
  }
  &:has([aria-invalid='true']) {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
}
