import { useIsFocused, usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from './button.tsx';
import { Sheet } from './sheet.tsx';
import { useCommonStrings } from './strings.ts';
import { Text } from './text.tsx';

interface LeaveGuardOptions {
  isEnabled: boolean;
  /** Defaults to a question about unsaved changes. */
  question?: { title: string; message: string };
}

interface LeaveGuard {
  /** The screen must render it. */
  leaveSheet: ReactElement | undefined;
  /** Call it before a navigation that needs no question. */
  allowLeaving: () => void;
}

/** Asks before the header's arrow, Android's back button or iOS's swipe closes the route. */
export function useLeaveGuard({ isEnabled, question }: LeaveGuardOptions): LeaveGuard {
  const t = useCommonStrings();
  // A screen lower in the stack cannot show its sheet, so it must not block the one on top.
  const isFocused = useIsFocused();
  const [isLeavingAllowed, setIsLeavingAllowed] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void }>();
  const disablePrevention = usePreventRemove(
    isEnabled && isFocused && !isLeavingAllowed,
    setBlockedNavigation,
  );

  function closeSheet(): void {
    setBlockedNavigation(undefined);
  }

  function allowLeaving(): void {
    setIsLeavingAllowed(true);
    disablePrevention();
  }

  function leaveScreen(): void {
    closeSheet();
    allowLeaving();
    blockedNavigation?.repeat();
  }

  const footer = (
    <>
      <Button label={t('stay')} onPress={closeSheet} />
      <Button variant="text" label={t('leave')} onPress={leaveScreen} />
    </>
  );
  const leaveSheet = blockedNavigation && (
    <Sheet title={question?.title ?? t('unsavedTitle')} onClose={closeSheet} footer={footer}>
      <Text color="textMuted">{question?.message ?? t('unsavedAdvice')}</Text>
    </Sheet>
  );
  return { leaveSheet, allowLeaving };
}
