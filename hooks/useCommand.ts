import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { startDoubleTapGuard } from '../components/DoubleTapGuardHost';
import { getErrorMessage, isExpectedError } from '../utils/errorMessages';
import { useDevice } from './useServices';

export interface Command<Input> {
  runCommand: (input: Input) => void;
  isPending: boolean;
  /** The French message of the last failure. */
  errorMessage: string | null;
}

interface CommandOptions {
  /** Skips the double-tap guard after a success, for entries that are made in quick succession. */
  allowsNextTap?: boolean;
}

/**
 * Wraps a save or a request. It ignores a second tap while the first runs, while the screen is
 * closing, and just after a success, which often replaces the pressed control.
 */
export function useCommand<Input = void>(
  execute: (input: Input) => Promise<unknown>,
  { allowsNextTap }: CommandOptions = {},
): Command<Input> {
  const navigation = useNavigation();
  const { crashReports } = useDevice();
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => execute(input),
    onSuccess: allowsNextTap ? undefined : startDoubleTapGuard,
    onError(failure) {
      if (!isExpectedError(failure)) {
        crashReports.reportError(failure);
      }
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  function runCommand(input: Input): void {
    if (!isRunning.current && navigation.isFocused()) {
      isRunning.current = true;
      mutate(input);
    }
  }

  return { runCommand, isPending, errorMessage: error ? getErrorMessage(error) : null };
}
