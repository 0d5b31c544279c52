import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getErrorMessage, isExpectedError } from '../utils/errorMessages';
import { useDevice } from './useServices';

export interface Command<Input> {
  runCommand: (input: Input) => void;
  isPending: boolean;
  /** The French message of the last failure. */
  errorMessage: string | null;
}

/** Wraps a save or a request. It ignores a second tap while the first runs or the screen is closing. */
export function useCommand<Input = void>(
  execute: (input: Input) => Promise<unknown>,
): Command<Input> {
  const navigation = useNavigation();
  const { crashReports } = useDevice();
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => execute(input),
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
