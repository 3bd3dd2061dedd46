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
import { useState, type MouseEvent, type ReactElement, type ReactNode } from 'react';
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
  /** Names the record that the action applies to. */
  subject?: string;
  description?: ReactNode;
  submitLabel?: string;
  successText?: string;
}

const BUTTON_ROW_STYLES = {
  display: 'flex',
  flexWrap: 'wrap-reverse',
  justifyContent: 'flex-end',
  gap: 1,
  mt: 1,
  '& > button': { flexGrow: { xs: 1, sm: 0 } },
};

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
  subject,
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

  function openDialog(event: MouseEvent): void {
    // The button may be in a clickable table row.
    event.stopPropagation();
    setIsOpen(true);
  }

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
        onClick={openDialog}
        {...buttonProps}
      >
        {label}
      </Button>
      <Dialog
        open={isOpen}
        // A stray click outside the dialog must not discard what was typed.
        onClose={(_, reason) => setIsOpen(reason === 'backdropClick')}
        // React also bubbles a portal's clicks to that row.
        onClick={(event) => event.stopPropagation()}
        maxWidth="xs"
        fullWidth
      >
        <DialogTitle>
          {title}
          {subject && (
            <Typography component="span" sx={{ display: 'block', mt: 0.5, fontWeight: 600 }}>
              {subject}
            </Typography>
          )}
        </DialogTitle>
        <DialogContent>
          {description && (
            <Typography component="div" color="textSecondary" sx={{ mb: 2 }}>
              {description}
            </Typography>
          )}
          <RequestForm defaultValues={defaultValues} onSubmit={submitAndClose}>
            {children}
            <Box sx={BUTTON_ROW_STYLES}>
              <CancelButton onClick={() => setIsOpen(false)} />
              <SubmitButton color={buttonProps.color}>{submitLabel}</SubmitButton>
            </Box>
          </RequestForm>
        </DialogContent>
      </Dialog>
    </>
  );
}
