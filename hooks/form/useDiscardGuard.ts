import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDevice } from '../useServices';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { dialogs } = useDevice();
  return () =>
    dialogs.requestConfirmation({
      title: 'Abandonner la saisie ?',
      message: 'Ce que vous avez saisi ne sera pas enregistré.',
      confirmLabel: 'Abandonner',
      cancelLabel: 'Continuer la saisie',
      isDestructive: true,
    });
}

/** Asks before the screen closes with unsaved input. Navigation inside runUnguarded does not ask. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSuspended = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSuspended.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  async function runUnguarded(callback: () => unknown): Promise<void> {
    isSuspended.current = true;
    try {
      await callback();
    } finally {
      isSuspended.current = false;
    }
  }

  return { runUnguarded };
}
