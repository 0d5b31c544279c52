import { usePreferences } from '../usePreferences';
import { useRows } from '../useRows';
import { useIsManager } from '../useUsers';

const STEP_NAMES = ['calendar', 'equipment', 'cleaning', 'suppliers', 'team'] as const;
export type OnboardingStepName = (typeof STEP_NAMES)[number];

export interface OnboardingStep {
  name: OnboardingStepName;
  /** The number of rows that the step has produced. It is done from 1. */
  rowCount: number;
  isSkipped: boolean;
}

export function useOnboarding() {
  const { preferences, updatePreferences } = usePreferences();
  const isManager = useIsManager();
  const rowCounts: Record<OnboardingStepName, number> = {
    calendar: useRows('calendars').length,
    equipment: useRows('equipment').length,
    cleaning: useRows('cleaningTasks').length,
    suppliers: useRows('suppliers').length,
    team: useRows('users').length - 1,
  };
  const steps = STEP_NAMES.map((name): OnboardingStep => ({
    name,
    rowCount: rowCounts[name],
    isSkipped: preferences.skippedOnboardingSteps.includes(name),
  }));
  const finishedCount = steps.filter(step => step.rowCount > 0 || step.isSkipped).length;

  function skipStep(name: OnboardingStepName): Promise<void> {
    return updatePreferences({
      skippedOnboardingSteps: [...preferences.skippedOnboardingSteps, name],
    });
  }

  return {
    steps,
    finishedCount,
    isOnboarding: isManager && finishedCount < steps.length,
    /** True for staff while the manager has created no equipment and no cleaning task. */
    isAwaitingSetup: !isManager && rowCounts.equipment + rowCounts.cleaning === 0,
    skipStep,
  };
}
