@media screen {
  .app-frame {
    display: grid;
    grid-template: 'header' auto 'main' minmax(0, 1fr) 'navigation' auto / minmax(0, 1fr);
    height: 100dvh;

    > header {
      grid-area: header;
    }
    > nav {
      grid-area: navigation;
    }
    > main {
      display: flex;
      flex-direction: column;
      grid-area: main;
      overflow-y: auto;
    }

    /* With the keyboard open, the header and the tabs scroll away with the page. */
    @media (height < 26rem) {
      height: auto;
      min-height: 100dvh;

      > main {
        overflow-y: visible;
      }
    }

    @media (width >= 45rem) {
      grid-template: 'header header' auto 'navigation main' minmax(0, 1fr) / auto minmax(0, 1fr);
    }
  }
}

.app-header {
  position: relative;
  display: grid;
  padding: var(--space-sm) 4rem var(--space-sm) var(--space-lg);
  background: var(--color-brand);
  color: var(--color-on-brand);

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  > span {
    color: var(--color-on-brand-muted);
    font: var(--font-caption);
  }
  > svg {
    position: absolute;
    top: 0;
    right: 0;
    height: 100%;
    fill: var(--color-accent);
  }
}

.connection-status {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  background: var(--color-text);
  color: var(--color-background);
  font: var(--font-label);
}
