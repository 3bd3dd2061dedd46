.camera-scanner {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  min-height: 11rem;
  max-height: 26rem;
  padding: var(--space-lg);
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--color-brand);
  color: var(--color-on-brand);

  > video {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
  > .icon-button {
    position: absolute;
    top: var(--space-sm);
    right: var(--space-sm);
    background: var(--color-scrim);
  }
  > :focus-visible {
    outline-color: var(--color-on-brand);
  }
}

.camera-target {
  position: absolute;
  height: min(70%, 55vw);
  aspect-ratio: 1;
  border: 3px solid var(--color-accent);
  border-radius: var(--radius-card);
}
