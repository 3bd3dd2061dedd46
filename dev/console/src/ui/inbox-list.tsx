import type { ReactNode } from 'react';

const MAX_SHOWN_COUNT = 20;

interface InboxListProps {
  emptyText: string;
  /** Undefined while loading. */
  children: ReactNode[] | undefined;
}

export function InboxList({ emptyText, children }: InboxListProps): ReactNode {
  if (!children?.length) return <p className="empty">{children ? emptyText : 'Loading…'}</p>;
  return (
    <ul className="inbox" tabIndex={0} aria-live="polite">
      {children.slice(0, MAX_SHOWN_COUNT)}
    </ul>
  );
}
