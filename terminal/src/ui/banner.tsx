import { CircleCheck, CircleX, Info, TriangleExclamationPoint } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import './banner.css';
import { useErrorText } from './error-text.ts';

const TONE_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleExclamationPoint,
  danger: CircleX,
};

export type Tone = keyof typeof TONE_ICONS;

interface ToneProps {
  tone: Tone;
  children: ReactNode;
}

export function Banner({ tone, children }: ToneProps): ReactElement {
  const Icon = TONE_ICONS[tone];
  return (
    <p
      className="banner screen-only"
      data-tone={tone}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon />
      {children}
    </p>
  );
}

export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const getErrorText = useErrorText();
  return error && <Banner tone="danger">{getErrorText(error)}</Banner>;
}

export function Badge({ tone, children }: ToneProps): ReactElement {
  const Icon = TONE_ICONS[tone];
  return (
    <span className="badge" data-tone={tone}>
      <Icon size={16} />
      {children}
    </span>
  );
}
