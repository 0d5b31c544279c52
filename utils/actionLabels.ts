import type { CorrectiveActionType } from '../domain/enums';
import { CORRECTIVE_ACTION_LABELS } from '../domain/frenchLabels';

/** Names a recorded corrective action. « Autre » alone is clear only among the choices. */
export function formatActionTitle(type: CorrectiveActionType): string {
  return type === 'other' ? 'Autre action' : CORRECTIVE_ACTION_LABELS[type];
}
