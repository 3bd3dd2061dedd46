import { ChevronRight, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import type { PagedList } from '../platform/use-paged-list.ts';
import { Button } from './button.tsx';
import './list.css';
import { useCommonStrings } from './strings.ts';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  onClick?: () => void;
  /** Shown at the row's end. */
  children?: ReactNode;
}

/** A child of `ul`. */
export function ListRow({
  title,
  detail,
  icon: Icon,
  onClick,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {Icon && <Icon className="muted" />}
      <span className="list-row-text">
        <strong>{title}</strong>
        {detail && <span className="caption">{detail}</span>}
      </span>
      {children}
    </>
  );
  if (!onClick) return <li className="list-row">{content}</li>;
  return (
    <li>
      <button type="button" className="list-row" onClick={onClick}>
        {content}
        <ChevronRight className="muted" size={20} />
      </button>
    </li>
  );
}

export function NextPageButton({ list }: { list: PagedList<unknown> }): ReactElement | null {
  const t = useCommonStrings();
  if (!list.hasNextPage) return null;
  return (
    <Button
      variant="quiet"
      isBusy={list.isFetchingNextPage}
      onClick={() => void list.fetchNextPage()}
    >
      {t('showMore')}
    </Button>
  );
}
