import { useMutation } from '@tanstack/react-query';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';

export function CopyButton({ text }: { text: string }): ReactNode {
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(text) });
  return (
    <button
      className="copy"
      aria-label={`Copy ${text}`}
      onClick={() => copy.mutate()}
      onBlur={copy.reset}
    >
      {text}
      {copy.isSuccess ? <Check size={14} /> : <Copy size={14} />}
    </button>
  );
}
