/** The last visible match. Screens lower in the stack stay in the document, hidden. */
export function findTopmostElement(selector: string): Element | undefined {
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility())
    .at(-1);
}
