.ticket {
  display: grid;
  gap: var(--space-md);
  width: min(100%, 24rem);
  margin: 0 auto;
  container-type: inline-size;

  > .big-amount {
    font: var(--font-display);
    text-align: center;
  }
}

.ticket-section {
  padding-top: var(--space-md);
  border-top: 1px dashed var(--color-border);
  break-inside: avoid;

  > h3 {
    font: var(--font-label);
  }
}

.ticket-row {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  padding: 2px 0;

  > dt {
    flex: none;
    max-width: 60%;
  }
  > dd {
    font-weight: 600;
    text-align: end;
  }
}

/* A receipt printer's roll: 80 mm wide, of which 72 are printable. */
@page {
  size: 80mm 297mm;
  margin: 4mm;
}

@media print {
  html {
    font-size: 13px;
  }

  .ticket.panel {
    /* A thermal printer has no greys. */
    --color-text-muted: black;
    --color-border: black;
    padding: 0;
    border: 0;
    color: black;
  }
}
