import type { ReactNode } from 'react';

export function ErrorMessage({ error }: { error: Error | null }): ReactNode {
  return error && <p role="alert">{error.message}</p>;
}
