import Button, { type ButtonProps } from './Button';
import ErrorBanner from './ErrorBanner';

export interface Submission {
  submitForm: () => void;
  isPending: boolean;
  errorMessage: string | null;
}

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  submission: Submission;
}

/** A form's footer: the error of the last attempt, then the button. */
export default function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorBanner message={submission.errorMessage} />
      <Button {...buttonProps} isLoading={submission.isPending} onPress={submission.submitForm} />
    </>
  );
}
