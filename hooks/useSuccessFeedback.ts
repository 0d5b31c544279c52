import { showToast } from '../components/ToastHost';
import { useDevice } from './useServices';

/** Returns a function that confirms a save with a toast and a haptic. */
export function useSuccessFeedback(): (message: string) => void {
  const { haptics } = useDevice();
  return message => {
    haptics.triggerFeedback('success');
    showToast(message);
  };
}
