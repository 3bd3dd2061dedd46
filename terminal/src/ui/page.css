@media screen {
  .page {
    display: flex;
    flex: 1 0 auto;
    flex-direction: column;
    gap: var(--space-lg);
    width: min(100%, 36rem);
    margin: 0 auto;
    padding: var(--space-lg);
  }
}

.page-title {
  display: flex;
  align-items: center;

  > button {
    margin: calc(-1 * var(--space-sm)) 0 calc(-1 * var(--space-sm)) calc(-1 * var(--space-md));
  }
}

.page-footer {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: var(--space-sm);
  margin: auto calc(-1 * var(--space-lg)) calc(-1 * var(--space-lg));
  padding: var(--space-sm) var(--space-lg) var(--space-md);
  border-top: 1px solid var(--color-divider);
  background: var(--color-background);
}

/* A field that takes the focus scrolls clear of the footer, with its error. */
.page input {
  scroll-margin-bottom: 8rem;
}
