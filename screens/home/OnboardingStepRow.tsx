import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import CheckCircle from '../../components/CheckCircle';
import ListRow from '../../components/ListRow';
import { formatCalendarSummary } from '../../domain/calendarLabels';
import { formatCount } from '../../domain/frenchFormat';
import { useCurrentCalendar } from '../../hooks/settings/useCalendarSettings';
import { useCommand } from '../../hooks/useCommand';
import type { OnboardingStep, OnboardingStepName } from '../../hooks/home/useOnboarding';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import type { RouteTarget } from '../../navigation/types';
import type { Tone } from '../../theme/tones';

interface StepContent {
  title: string;
  hint: string;
  /** What the step's rows are called once it is done. */
  noun: string;
  icon: LucideIcon;
  tone: Tone;
  startTarget: RouteTarget;
  reviewTarget: RouteTarget;
}

const STEP_CONTENTS: Record<OnboardingStepName, StepContent> = {
  calendar: {
    title: 'Jours et services',
    hint: 'Vos jours d’ouverture',
    noun: 'calendrier',
    icon: CalendarDays,
    tone: 'primary',
    startTarget: { name: 'CalendarSettings' },
    reviewTarget: { name: 'CalendarSettings' },
  },
  equipment: {
    title: 'Équipements',
    hint: 'Frigos, congélateurs, friteuses',
    noun: 'équipement',
    icon: Refrigerator,
    tone: 'info',
    startTarget: { name: 'EquipmentSetup' },
    reviewTarget: { name: 'EquipmentList' },
  },
  cleaning: {
    title: 'Plan de nettoyage',
    hint: 'Un modèle prêt à adapter',
    noun: 'tâche',
    icon: SprayCan,
    tone: 'primary',
    startTarget: { name: 'CleaningTemplate' },
    reviewTarget: { name: 'CleaningPlan' },
  },
  suppliers: {
    title: 'Fournisseurs',
    hint: 'Pour contrôler vos livraisons',
    noun: 'fournisseur',
    icon: Truck,
    tone: 'warning',
    startTarget: { name: 'SupplierForm' },
    reviewTarget: { name: 'SupplierList' },
  },
  team: {
    title: 'Équipe',
    hint: 'Partagez le code d’invitation',
    noun: 'collègue',
    icon: Users,
    tone: 'success',
    startTarget: { name: 'Team' },
    reviewTarget: { name: 'Team' },
  },
};

interface OnboardingStepRowProps {
  step: OnboardingStep;
  onSkip: () => Promise<void>;
}

export default function OnboardingStepRow({ step, onSkip }: OnboardingStepRowProps) {
  const openTarget = useOpenTarget();
  const calendar = useCurrentCalendar();
  const { runCommand, errorMessage } = useCommand(onSkip);
  const { title, hint, noun, icon, tone, startTarget, reviewTarget } = STEP_CONTENTS[step.name];

  if (step.rowCount > 0) {
    return (
      <ListRow
        leading={
          <View role="img" aria-label="Étape terminée">
            <CheckCircle isChecked />
          </View>
        }
        title={title}
        subtitle={
          step.name === 'calendar'
            ? formatCalendarSummary(calendar)
            : formatCount(step.rowCount, noun)
        }
        onPress={() => openTarget(reviewTarget)}
      />
    );
  }
  if (step.isSkipped) {
    return (
      <ListRow
        icon={icon}
        tone="neutral"
        title={title}
        subtitle={errorMessage ?? 'Étape passée'}
        onPress={() => openTarget(startTarget)}
      />
    );
  }
  return (
    <View className="flex-row">
      <View className="flex-1">
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          subtitle={hint}
          trailing={false}
          onPress={() => openTarget(startTarget)}
        />
      </View>
      <Pressable
        role="button"
        aria-label={`Passer l’étape ${title}`}
        onPress={() => runCommand()}
        className="min-w-12 items-end justify-center active:opacity-60"
      >
        <AppText variant="caption" color="muted" isScaleLimited className="underline">
          Passer
        </AppText>
      </Pressable>
    </View>
  );
}
