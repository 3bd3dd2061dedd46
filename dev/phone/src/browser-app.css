* {
  /* Turns off hinting, which on Linux joins the dot of Barlow's "i" to its stem. */
  text-rendering: geometricPrecision;
}

/* react-native-web ignores `thumbColor` while a switch is on, and draws its own teal. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
