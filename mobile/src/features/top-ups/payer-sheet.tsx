import type { TopUpQuote } from '@fuel-card/domain/fees';
import { formatPhone, parsePhone } from '@fuel-card/domain/phone';
import type { Network } from '@fuel-card/server/features/sign-in/contract';
import type { Operator } from '@fuel-card/server/features/top-ups/contract';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { bindField } from '../../ui/bind-field.ts';
import { Button } from '../../ui/button.tsx';
import { DashedRule } from '../../ui/detail-rows.tsx';
import { PhoneField } from '../../ui/number-fields.tsx';
import { Overlay, Sheet, SheetPanel } from '../../ui/sheet.tsx';
import { QueryState } from '../../ui/states.tsx';
import { useInputProblemStrings } from '../../ui/strings.ts';
import { TextField } from '../../ui/text-field.tsx';
import { CheckingScreen } from '../../wallet/checking-screen.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { useNetwork } from '../../wallet/network-query.ts';
import { usePayerHistory } from './payer-history.ts';
import { QuoteDetails } from './quote-details.tsx';
import { useStrings } from './strings.ts';
import { useTopUpRequest } from './use-top-up-request.ts';

interface PayerSheetProps {
  operator: Operator;
  quote: TopUpQuote;
  onClose: () => void;
}

function PayerForm({
  operator,
  quote,
  network,
  onClose,
}: PayerSheetProps & { network: Network }): ReactElement {
  const t = useStrings();
  const tProblem = useInputProblemStrings();
  const { formatUv } = useFormatters();
  const ownPhone = useHome().data?.profile.phone ?? '';
  const defaultPhone = usePayerHistory().phonesByOperatorId[operator.id] ?? ownPhone;
  const { status, errorMessage, requestTopUp, leaveOperation } = useTopUpRequest();

  const form = useForm({
    defaultValues: { phone: formatPhone(defaultPhone, network.country), otp: '' },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const phone = parsePhone(value.phone, network);
        const isOtpMissing = operator.requiresOtp && value.otp.trim() === '';
        return {
          fields: {
            phone: phone.isValid ? undefined : tProblem(phone.problem),
            otp: isOtpMissing ? tProblem('empty') : undefined,
          },
        };
      },
    },
    onSubmit({ value }) {
      const phone = parsePhone(value.phone, network);
      if (!phone.isValid) return;
      const otp = operator.requiresOtp ? value.otp.replace(/\s/g, '') : undefined;
      const { amount, feeUv } = quote;
      requestTopUp({ operatorId: operator.id, amount, feeUv, phone: phone.value, otp });
    },
  });

  if (status === 'checking') {
    return (
      <Overlay title={t('confirmTitle')} onClose={leaveOperation}>
        <CheckingScreen onLeave={leaveOperation} />
      </Overlay>
    );
  }

  const isSending = status === 'sending';
  const closeSheet = isSending ? undefined : onClose;
  const otpHint = operator.otpUssdCode
    ? t('otpUssdHint', { ussdCode: operator.otpUssdCode })
    : t('otpHint', { operator: operator.name });
  const footer = (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <ConnectionGate>
        <Button
          label={t('payAmount', { amount: formatUv(quote.amount) })}
          isBusy={isSending}
          onPress={() => void form.handleSubmit()}
        />
      </ConnectionGate>
    </>
  );
  return (
    <Overlay title={t('confirmTitle')} onClose={closeSheet}>
      <SheetPanel title={t('confirmTitle')} onClose={closeSheet} footer={footer}>
        <form.Field name="phone">
          {(field) => (
            <PhoneField
              label={t('payerPhone', { operator: operator.name })}
              country={network.country}
              {...bindField(field)}
            />
          )}
        </form.Field>
        {operator.requiresOtp && (
          <form.Field name="otp">
            {(field) => (
              <TextField
                label={t('otp')}
                hint={otpHint}
                variant="heading"
                inputMode="numeric"
                autoComplete="one-time-code"
                maxLength={16}
                {...bindField(field)}
              />
            )}
          </form.Field>
        )}
        <DashedRule />
        <QuoteDetails quote={quote} operator={operator} />
      </SheetPanel>
    </Overlay>
  );
}

/** Confirms the Mobile Money number to charge, and sends the top-up. */
export function PayerSheet(props: PayerSheetProps): ReactElement {
  const t = useStrings();
  const networkQuery = useNetwork();
  if (networkQuery.data) return <PayerForm {...props} network={networkQuery.data} />;
  return (
    <Sheet title={t('confirmTitle')} onClose={props.onClose}>
      <QueryState query={networkQuery} />
    </Sheet>
  );
}
