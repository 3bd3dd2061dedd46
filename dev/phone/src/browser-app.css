* {
  /* Turns off hinting, which on Linux joins the dot of Barlow's "i" to its stem. */
  text-rendering: geometricPrecision;
}
