#root {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  min-height: 42rem;
}

.page-header {
  position: relative;
  display: flex;
  flex: none;
  flex-wrap: wrap;
  gap: var(--space-sm) var(--space-xxl);
  align-items: center;
  padding: var(--space-md) var(--space-lg) var(--space-md) 5rem;
  overflow: hidden;
  color: var(--color-on-brand);
  background: var(--color-brand);

  /* The stripe. */
  &::before {
    content: '';
    position: absolute;
    inset: 0 auto 0 var(--space-lg);
    width: var(--space-sm);
    border: solid var(--color-accent);
    border-width: 0 6px 0 18px;
    transform: skewX(-24deg);
  }
  h1 {
    flex: 1;
    font: var(--font-title);
    white-space: nowrap;
  }
  h1 span {
    font-weight: 400;
    color: var(--color-on-brand-muted);
  }
  > button {
    color: var(--color-brand);
    background: var(--color-on-brand);
    border: 0;
  }
}

[popover] {
  inset: 4rem var(--space-lg) auto auto;
  width: min(26rem, 100vw - 2 * var(--space-lg));
  padding: 0;
  color: inherit;
  background: none;
  border: 0;
  &::backdrop {
    background: var(--color-scrim);
  }
}

main {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / auto minmax(0, 1fr) 20rem;
  gap: var(--space-lg);
  min-height: 0;
  padding: var(--space-lg);
}

.phone-frame {
  width: 376px;
  max-width: 100%;
  height: 100%;
  max-height: 816px;
  background: var(--color-surface);
  border: solid black;
  border-width: var(--space-lg) var(--space-sm);
  border-radius: var(--space-xxl);
  outline: 1px solid var(--color-border);
}

.sale-column,
.inbox-column {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  overflow-y: auto;
}
.sale-column {
  .panel {
    /* Tall enough for the terminal's whole sale form. */
    flex: 1 0 36rem;
  }
  iframe {
    flex: 1;
    width: 100%;
    border: 0;
  }
}

.first-sale {
  display: grid;
  gap: var(--space-sm);
  h2 {
    font: var(--font-heading);
  }
  ol {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: var(--space-md);
    counter-reset: step;
  }
  li {
    display: grid;
    grid-template-rows: auto 1fr;
    gap: var(--space-xs);
    justify-items: start;
    counter-increment: step;
  }
  h3::before {
    content: counter(step);
    display: inline-block;
    width: var(--space-xl);
    margin-right: var(--space-sm);
    text-align: center;
    color: var(--color-on-primary);
    background: var(--color-primary);
    border-radius: var(--radius-round);
  }
  li p {
    color: var(--color-text-muted);
  }
  .pin {
    font: var(--font-title);
    letter-spacing: 0.1em;
  }
}

@media (width < 80rem) {
  #root {
    height: auto;
  }
  main {
    grid-template: 48rem auto / auto minmax(0, 1fr);
  }
  .inbox-column {
    display: grid;
    grid-column: 1 / -1;
    grid-template-columns: repeat(auto-fit, minmax(18rem, 1fr));
    align-items: start;
  }
}

@media (width < 48rem) {
  main {
    grid-template: 44rem 60rem auto / minmax(0, 1fr);
  }
  .first-sale ol {
    grid-template-columns: 1fr 1fr;
  }
  .phone-frame {
    justify-self: center;
  }
}
