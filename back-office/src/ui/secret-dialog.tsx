import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Typography,
} from '@mui/material';
import { Copy } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { useStrings } from '../platform/strings.ts';
import { uiStrings } from './strings.ts';

interface SecretDialogProps {
  title: string;
  description: string;
  secret: string;
  /** For a short code that is read aloud. */
  isLarge?: boolean;
  onClose: () => void;
}

/** Shows a link or a code that the server reveals only once. */
export function SecretDialog({
  title,
  description,
  secret,
  isLarge,
  onClose,
}: SecretDialogProps): ReactElement {
  const strings = useStrings(uiStrings);
  const notify = useNotify();

  async function copySecret(): Promise<void> {
    await navigator.clipboard.writeText(secret);
    notify(strings.copied, { type: 'success' });
  }

  return (
    <Dialog open maxWidth="xs" fullWidth>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Typography color="textSecondary">{description}</Typography>
        <Typography
          component="code"
          variant={isLarge ? 'h1' : 'body2'}
          sx={{
            display: 'block',
            mt: 2,
            p: 2,
            borderRadius: 1,
            bgcolor: 'background.default',
            textAlign: isLarge ? 'center' : 'start',
            overflowWrap: 'anywhere',
            userSelect: 'all',
          }}
        >
          {secret}
        </Typography>
      </DialogContent>
      <DialogActions>
        <Button startIcon={<Copy size={18} />} onClick={() => void copySecret()}>
          {strings.copy}
        </Button>
        <Button variant="contained" onClick={onClose}>
          {strings.close}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
