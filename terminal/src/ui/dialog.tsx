import { useId, type ReactElement, type ReactNode } from 'react';
import { ErrorBanner } from './banner.tsx';
import { Button } from './button.tsx';
import './dialog.css';
import { useCommonStrings } from './strings.ts';

interface DialogProps {
  title: string;
  /** The closing button then says Done instead of Back. */
  isFinished?: boolean;
  /** While busy, the dialog cannot be dismissed. */
  isBusy?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A modal that is open for as long as it is mounted. */
export function Dialog({
  title,
  isFinished = false,
  isBusy = false,
  onClose,
  children,
}: DialogProps): ReactElement {
  const t = useCommonStrings();
  const titleId = useId();
  return (
    <dialog
      ref={showModal}
      className="dialog"
      aria-labelledby={titleId}
      onCancel={(event) => {
        if (isBusy) event.preventDefault();
      }}
      onClose={onClose}
    >
      <div className="stack">
        {/* It takes the first focus, so that a scanner's Enter key confirms nothing. */}
        <h2 id={titleId} tabIndex={-1}>
          {title}
        </h2>
        {children}
        <Button variant="quiet" disabled={isBusy} onClick={onClose}>
          {t(isFinished ? 'done' : 'back')}
        </Button>
      </div>
    </dialog>
  );
}

interface ConfirmDialogProps extends Pick<DialogProps, 'title' | 'onClose' | 'children'> {
  confirmLabel: string;
  variant?: 'primary' | 'accent' | 'danger';
  mutation: { mutate: () => void; isPending: boolean; error: Error | null };
}

export function ConfirmDialog({
  confirmLabel,
  variant,
  mutation,
  children,
  ...props
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog isBusy={mutation.isPending} {...props}>
      {children}
      <ErrorBanner error={mutation.error} />
      <Button variant={variant} isBusy={mutation.isPending} onClick={() => mutation.mutate()}>
        {confirmLabel}
      </Button>
    </Dialog>
  );
}
