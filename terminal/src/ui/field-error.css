.field-error {
  color: var(--color-danger);
  font: var(--font-caption);
  font-weight: 600;
  /* Clears the page's footer. */
  scroll-margin-bottom: 5.5rem;
}
