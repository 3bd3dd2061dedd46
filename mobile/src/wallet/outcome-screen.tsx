import { SPACING } from '@fuel-card/client/design-tokens';
import type { OperationOutcome } from '@fuel-card/client/operation-client';
import { isTransaction } from '@fuel-card/domain/transaction';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/button.tsx';
import { Column } from '../ui/layout.tsx';
import { Screen } from '../ui/screen.tsx';
import { MessageState } from '../ui/states.tsx';
import { useCommonStrings } from '../ui/strings.ts';
import { useErrorMessages, type DescribeRefusal } from './error-messages.ts';
import { Receipt } from './receipt.tsx';
import { useWalletStrings } from './strings.ts';

interface OutcomeProps {
  outcome: OperationOutcome<unknown>;
  describeRefusal?: DescribeRefusal;
}

function OutcomeSummary({ outcome, describeRefusal }: OutcomeProps): ReactElement {
  const t = useWalletStrings();
  const messages = useErrorMessages(describeRefusal);
  switch (outcome.outcome) {
    case 'done':
      if (isTransaction(outcome.result)) return <Receipt transaction={outcome.result} />;
      return <MessageState tone="success" title={t('completed')} />;
    case 'refused': {
      const message = `${messages.describeRefusal(outcome.refusal)}\n${t('balanceUnchanged')}`;
      return <MessageState tone="danger" title={t('refused')} message={message} />;
    }
    case 'cancelled':
      return <MessageState tone="warning" title={t('notCompleted')} />;
  }
}

interface OutcomeScreenProps extends OutcomeProps {
  onClose: () => void;
  onRetry?: () => void;
  /** Shown above the summary. */
  children?: ReactNode;
}

/** The certain result of an operation: its receipt, its refusal, or that it did not happen. */
export function OutcomeScreen({
  onClose,
  onRetry,
  children,
  ...summary
}: OutcomeScreenProps): ReactElement {
  const t = useCommonStrings();
  const closeLabel = t(summary.outcome.outcome === 'done' ? 'done' : 'close');
  const footer = (
    <>
      {onRetry && <Button label={t('retry')} onPress={onRetry} />}
      <Button variant={onRetry ? 'text' : 'primary'} label={closeLabel} onPress={onClose} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap="lg" justify="center" style={styles.content}>
        {children}
        <OutcomeSummary {...summary} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.md },
});
