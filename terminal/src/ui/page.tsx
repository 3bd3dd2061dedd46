import { ArrowLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from './button.tsx';
import './page.css';
import { Form } from './form.tsx';
import { useCommonStrings } from './strings.ts';

interface PageProps {
  title?: string;
  onBack?: () => void;
  /** Makes the page a form, which a submit button or the Enter key submits. */
  onSubmit?: () => void;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The steps of a sale share one route, so the scroll position is reset by page, not by route. */
function scrollToTop(page: HTMLElement | null): void {
  page?.closest('main')?.scrollTo(0, 0);
}

export function Page({ title, onBack, onSubmit, footer, children }: PageProps): ReactElement {
  const t = useCommonStrings();
  const content = (
    <>
      {title && (
        <div className="page-title screen-only">
          {onBack && <IconButton icon={ArrowLeft} label={t('back')} onClick={onBack} />}
          <h1>{title}</h1>
        </div>
      )}
      {children}
      {footer && <div className="page-footer screen-only">{footer}</div>}
    </>
  );
  if (!onSubmit)
    return (
      <div ref={scrollToTop} className="page">
        {content}
      </div>
    );
  return (
    <Form ref={scrollToTop} className="page" onSubmit={onSubmit}>
      {content}
    </Form>
  );
}
