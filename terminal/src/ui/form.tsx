import type { ComponentProps, ReactElement } from 'react';

interface FormProps extends ComponentProps<'form'> {
  onSubmit: () => void;
}

export function Form({ onSubmit, ...props }: FormProps): ReactElement {
  return (
    <form
      className="stack"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
      {...props}
    />
  );
}
