import { LoaderCircle, TriangleExclamationPoint, WifiOff, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './button.tsx';
import { useErrorText } from './error-text.ts';
import './states.css';
import { useCommonStrings } from './strings.ts';

interface MessageStateProps {
  icon: LucideIcon;
  title: string;
  advice: string;
  children?: ReactNode;
}

export function MessageState({
  icon: Icon,
  title,
  advice,
  children,
}: MessageStateProps): ReactElement {
  return (
    <div className="message-state">
      <Icon className="message-state-icon" />
      <h2>{title}</h2>
      <p className="muted">{advice}</p>
      {children}
    </div>
  );
}

interface QueryPlaceholderProps {
  query: { error: Error | null; failureCount: number; refetch: () => Promise<unknown> };
}

/** Stands in for a query that has no data: loading, offline or failed. */
export function QueryPlaceholder({ query }: QueryPlaceholderProps): ReactElement {
  const t = useCommonStrings();
  const getErrorText = useErrorText();
  if (query.error) {
    return (
      <MessageState
        icon={TriangleExclamationPoint}
        title={t('loadFailed')}
        advice={getErrorText(query.error)}
      >
        <Button variant="secondary" onClick={() => void query.refetch()}>
          {t('retry')}
        </Button>
      </MessageState>
    );
  }
  if (query.failureCount > 0) {
    return (
      <MessageState icon={WifiOff} title={t('connectionNeeded')} advice={t('reloadsWhenOnline')} />
    );
  }
  return (
    <div className="message-state muted" role="status">
      <LoaderCircle className="spinner" size={32} />
      {t('loading')}
    </div>
  );
}
