/** The result of reading typed text: a value, or a code that names what is wrong with it. */
export type ParseResult<Value, Problem extends string> =
  { isValid: true; value: Value } | { isValid: false; problem: Problem };
