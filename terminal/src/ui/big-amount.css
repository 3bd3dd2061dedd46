.big-amount {
  font-size: clamp(2rem, min(18cqw, 11vh), 7rem);
  font-weight: 700;
  line-height: 1;

  > small {
    font-size: 0.45em;
    font-weight: 600;
  }
}
