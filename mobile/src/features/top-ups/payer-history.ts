import { useStoredValue } from '../../platform/use-stored-value.ts';

interface StoredHistory {
  lastOperatorId?: string;
  /** In E.164. Many holders have one SIM card for each operator. */
  phonesByOperatorId: Record<string, string>;
}

interface PayerHistory extends StoredHistory {
  recordPayer: (operatorId: string, phone: string) => void;
}

export function usePayerHistory(): PayerHistory {
  const [history, setHistory] = useStoredValue<StoredHistory>('top-up-payers', {
    phonesByOperatorId: {},
  });
  return {
    ...history,
    recordPayer: (operatorId, phone) =>
      setHistory({
        lastOperatorId: operatorId,
        phonesByOperatorId: { ...history.phonesByOperatorId, [operatorId]: phone },
      }),
  };
}
