import { SHORT_CODE_LENGTH } from '@fuel-card/domain/payment-request';
import { Ticket } from 'lucide-react';
import { useRef, useState, type ReactElement } from 'react';
import { useDocumentEvent } from '../../platform/use-document-event.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Page } from '../../ui/page.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { TextField } from '../../ui/text-field.tsx';
import { CameraScanner } from './camera-scanner.tsx';
import { startSale } from './current-sale.ts';
import { groupCodeDigits, parsePaymentCode } from './payment-code.ts';
import { SalesInProgress } from './sales-in-progress.tsx';
import { useStrings } from './strings.ts';

interface ScanStepProps {
  error: Error | null;
  onTypePass: () => void;
}

export function ScanStep({ error, onTypePass }: ScanStepProps): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const inputRef = useRef<HTMLInputElement>(null);
  const [text, setText] = useState('');
  const [isUnreadable, setIsUnreadable] = useState(false);

  // A scanner types into the focused element. Focusing the field sooner would open the keyboard.
  useDocumentEvent('keydown', ({ key }) => {
    if (/^\S$/.test(key)) inputRef.current?.focus();
  });

  function submitCode(): void {
    const code = parsePaymentCode(text);
    if (code) {
      startSale(code);
    } else {
      setIsUnreadable(true);
      // The next scan then replaces the text.
      inputRef.current?.select();
    }
  }

  return (
    <Page
      title={t('scanTitle')}
      onSubmit={submitCode}
      footer={text !== '' && <Button type="submit">{tCommon('continue')}</Button>}
    >
      <ErrorBanner error={error} />
      <SalesInProgress />
      <CameraScanner onToken={startSale} />
      <TextField
        ref={inputRef}
        label={t('shortCode')}
        variant="figure"
        inputMode="numeric"
        placeholder="0000 0000"
        maxLength={100}
        value={text}
        onChangeText={(newText) => {
          setText(groupCodeDigits(newText));
          setIsUnreadable(false);
        }}
        error={isUnreadable ? t('unreadableCode', { length: SHORT_CODE_LENGTH }) : undefined}
      />
      <Button variant="secondary" icon={Ticket} onClick={onTypePass}>
        {t('typePass')}
      </Button>
    </Page>
  );
}
