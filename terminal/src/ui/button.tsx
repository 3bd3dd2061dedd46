import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import './button.css';

interface ButtonProps extends ComponentProps<'button'> {
  /** `accent` is for taking a payment. */
  variant?: 'primary' | 'accent' | 'danger' | 'secondary' | 'quiet';
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  disabled = false,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className="button"
      data-variant={variant}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      {...props}
    >
      {isBusy ? <LoaderCircle className="spinner" size={20} /> : Icon && <Icon size={20} />}
      {children}
    </button>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onClick: () => void;
}

export function IconButton({ icon: Icon, label, onClick }: IconButtonProps): ReactElement {
  return (
    <button
      type="button"
      className="icon-button"
      aria-label={label}
      title={label}
      onClick={onClick}
    >
      <Icon />
    </button>
  );
}
