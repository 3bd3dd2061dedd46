.quantity-fields {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  > :first-child {
    flex: 4 1 9rem;
  }
  > :last-child {
    flex: 3 1 7rem;
  }
}
