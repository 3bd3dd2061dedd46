import type { ReactElement } from 'react';
import './field-error.css';

/** On a small screen, the field may be out of view when the footer's button is pressed. */
function scrollToError(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

export function FieldError({ id, text }: { id?: string; text: string }): ReactElement {
  return (
    <p ref={scrollToError} id={id} className="field-error" role="alert">
      {text}
    </p>
  );
}
