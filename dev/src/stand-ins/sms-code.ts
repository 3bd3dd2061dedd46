/** A sign-in code is the first run of six digits in the message. */
export function findSmsCode(text: string): string | undefined {
  return /\d{6}/.exec(text)?.[0];
}
