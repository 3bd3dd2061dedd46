import { useNavigate } from 'react-router';
import { useDocumentEvent } from '../../platform/use-document-event.ts';
import { canStartSale, startSale } from './current-sale.ts';
import { parseToken } from './payment-code.ts';

/** Starts a sale when a token is pasted on any screen. */
export function usePastedCode(): void {
  const navigate = useNavigate();
  useDocumentEvent('paste', (event) => {
    const token = parseToken(event.clipboardData?.getData('text/plain') ?? '');
    if (!token || !canStartSale()) return;
    event.preventDefault();
    startSale(token);
    void navigate('/');
  });
}
