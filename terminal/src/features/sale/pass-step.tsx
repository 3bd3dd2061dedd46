import type { FuelType } from '@fuel-card/domain/fuel';
import { PASS_CODE_LENGTH, PASS_TOKEN_LENGTH } from '@fuel-card/domain/pass';
import { isRefusal } from '@fuel-card/domain/refusal';
import type { PassClaim } from '@fuel-card/server/features/fuel-pass/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { runOperation } from '../../platform/operations.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Page } from '../../ui/page.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { showRequest } from './current-sale.ts';
import { FuelChoice, useSelectedFuel } from './fuel-choice.tsx';
import { groupCodeDigits, parsePassCode } from './payment-code.ts';
import { useStrings } from './strings.ts';

interface PassStepProps {
  /** The pass's token or digits, if the scan step has read them. */
  scannedCode: string | undefined;
  onBack: () => void;
}

/** Claims a fuel pass. Without its token, asks for the bearer's number and the digits. */
export function PassStep({ scannedCode = '', onBack }: PassStepProps): ReactElement {
  const t = useStrings();
  const [fuelType, setFuelType] = useState<FuelType>();
  const [phone, setPhone] = useState('');
  const [codeText, setCodeText] = useState(groupCodeDigits(scannedCode));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const fuel = useSelectedFuel(fuelType);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: PassClaim) => runOperation('POST /terminal/pass-claims', { body }),
    onSuccess: showRequest,
  });

  const hasToken = scannedCode.length === PASS_TOKEN_LENGTH;
  const code = parsePassCode(codeText);
  const hasPhone = phone.trim() !== '';
  const isPhoneRefused =
    isRefusal(error, 'invalid_request') && Boolean(error.refusal.fields?.phone);

  function claimPass(): void {
    setIsSubmitted(true);
    if (!fuel) return;
    if (hasToken) mutate({ code: scannedCode, fuelType: fuel.fuelType });
    else if (code && hasPhone) mutate({ code, phone, fuelType: fuel.fuelType });
  }

  return (
    <Page
      title={t('fuelPass')}
      onBack={isPending ? undefined : onBack}
      onSubmit={claimPass}
      footer={
        <>
          <ErrorBanner error={isPhoneRefused ? null : error} />
          <Button type="submit" variant="accent" isBusy={isPending}>
            {t('claimPass')}
          </Button>
        </>
      }
    >
      {!hasToken && (
        <>
          <TextField
            label={t('bearerPhone')}
            variant="figure"
            inputMode="tel"
            maxLength={40}
            value={phone}
            onChangeText={setPhone}
            error={isPhoneRefused || (isSubmitted && !hasPhone) ? t('invalidPhone') : undefined}
          />
          <TextField
            label={t('passCode')}
            variant="figure"
            inputMode="numeric"
            placeholder="0000 0000 0000"
            maxLength={40}
            value={codeText}
            onChangeText={(text) => setCodeText(groupCodeDigits(text))}
            error={
              isSubmitted && !code ? t('invalidPassCode', { length: PASS_CODE_LENGTH }) : undefined
            }
          />
        </>
      )}
      <FuelChoice value={fuel?.fuelType} isSubmitted={isSubmitted} onChange={setFuelType} />
      <p className="caption">{t('claimAdvice')}</p>
    </Page>
  );
}
