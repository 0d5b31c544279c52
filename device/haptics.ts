import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = { success: 'notificationSuccess', alert: 'notificationError' } as const;

export interface Haptics {
  triggerFeedback(kind: keyof typeof FEEDBACK_TYPES): void;
}

export const haptics: Haptics = {
  triggerFeedback: kind => trigger(FEEDBACK_TYPES[kind], { enableVibrateFallback: true }),
};
