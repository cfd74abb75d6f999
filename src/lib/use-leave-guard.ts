import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export type LeaveGuard = {
  /** True from a blocked attempt to leave until `closeConfirmation` or the guard's deactivation. */
  isConfirming: boolean;
  closeConfirmation: () => void;
  /** Completes the navigation that was blocked. */
  resumeNavigation: () => void;
  /** Runs `navigate` without asking, as after a save. */
  navigateUnguarded: (navigate: () => void) => void;
};

/** While `isActive`, blocks every way off the screen: header button, swipe and Android Back. */
export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const blockedAction = useRef<NavigationAction>(null);
  const isBypassed = useRef(false);

  usePreventRemove(isActive, ({ data }) => {
    if (isBypassed.current) {
      navigation.dispatch(data.action);
      return;
    }
    blockedAction.current = data.action;
    setIsConfirming(true);
  });
  // A save that completes behind the confirmation leaves nothing to confirm.
  if (isConfirming && !isActive) setIsConfirming(false);

  return {
    isConfirming,
    closeConfirmation: () => setIsConfirming(false),
    resumeNavigation: () => {
      if (blockedAction.current) navigation.dispatch(blockedAction.current);
    },
    navigateUnguarded: (navigate) => {
      isBypassed.current = true;
      navigate();
      isBypassed.current = false;
    },
  };
}
