import type { ColorName } from './tokens';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'info';

/** A foreground colour and the soft background on which it keeps its contrast. */
export const tones: Record<Tone, { color: ColorName; backgroundClass: string }> = {
  neutral: { color: 'muted', backgroundClass: 'bg-subtle' },
  primary: { color: 'primary', backgroundClass: 'bg-primary-soft' },
  success: { color: 'success', backgroundClass: 'bg-success-soft' },
  warning: { color: 'warning', backgroundClass: 'bg-warning-soft' },
  danger: { color: 'danger', backgroundClass: 'bg-danger-soft' },
  info: { color: 'info', backgroundClass: 'bg-info-soft' },
};
