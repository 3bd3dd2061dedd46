import {
  Box,
  Button,
  Dialog,
  DialogContent,
  DialogTitle,
  Typography,
  type ButtonProps,
} from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { useFormState } from 'react-hook-form';
import { useStrings } from '../platform/strings.ts';
import { RequestForm, SubmitButton, type RequestFormProps } from './request-form.tsx';
import { uiStrings } from './strings.ts';

interface ActionDialogProps<Values>
  extends RequestFormProps<Values>, Pick<ButtonProps, 'variant' | 'size' | 'color' | 'disabled'> {
  /** The text of the button that opens the dialog, and the default of `title` and `submitLabel`. */
  label: string;
  icon?: LucideIcon;
  title?: string;
  description?: ReactNode;
  submitLabel?: string;
  successText?: string;
}

function CancelButton({ onClick }: { onClick: () => void }): ReactElement {
  const strings = useStrings(uiStrings);
  const { isSubmitting } = useFormState();
  return (
    <Button color="inherit" disabled={isSubmitting} onClick={onClick}>
      {strings.cancel}
    </Button>
  );
}

/** A button that asks for confirmation, with `children` as inputs, then refreshes the page's data. */
export function ActionDialog<Values = object>({
  label,
  icon: Icon,
  title = label,
  description,
  submitLabel = label,
  successText,
  defaultValues,
  onSubmit,
  children,
  ...buttonProps
}: ActionDialogProps<Values>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const notify = useNotify();
  const refresh = useRefresh();

  async function submitAndClose(values: Values): Promise<void> {
    await onSubmit(values);
    setIsOpen(false);
    if (successText) notify(successText, { type: 'success' });
    refresh();
  }

  return (
    <>
      <Button
        variant="outlined"
        startIcon={Icon && <Icon size={18} />}
        onClick={() => setIsOpen(true)}
        {...buttonProps}
      >
        {label}
      </Button>
      <Dialog
        open={isOpen}
        // A stray click outside the dialog must not discard what was typed.
        onClose={(_, reason) => setIsOpen(reason === 'backdropClick')}
        // React bubbles a portal's clicks to its parent, which may be a clickable table row.
        onClick={(event) => event.stopPropagation()}
        maxWidth="xs"
        fullWidth
      >
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          {description && (
            <Typography component="div" color="textSecondary" sx={{ mb: 2 }}>
              {description}
            </Typography>
          )}
          <RequestForm defaultValues={defaultValues} onSubmit={submitAndClose}>
            {children}
            <Box
              sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 1, mt: 1 }}
            >
              <CancelButton onClick={() => setIsOpen(false)} />
              <SubmitButton color={buttonProps.color}>{submitLabel}</SubmitButton>
            </Box>
          </RequestForm>
        </DialogContent>
      </Dialog>
    </>
  );
}
