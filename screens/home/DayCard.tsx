import Check from 'lucide-react-native/icons/check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Moon from 'lucide-react-native/icons/moon';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import type { IsoDate } from '../../domain/businessDay';
import { formatCount, formatPercent, formatTime, pluralizeNoun } from '../../domain/frenchFormat';
import { getWholePercent } from '../../domain/percent';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import type { RouteTarget } from '../../navigation/types';
import type { DayOverview } from '../../services/selectors/dayOverview';
import HeroCard, { type HeroCardProps } from './HeroCard';

interface DayCardProps {
  overview: DayOverview;
  openAnomalyCount: number;
  /** The cleaning tasks that look missed only because this phone has not synced. */
  unconfirmedCount: number;
}

interface DayCount {
  value: string;
  label: string;
  target: RouteTarget;
  isHighlighted?: boolean;
}

function describeDay(
  { overview, openAnomalyCount, unconfirmedCount }: DayCardProps,
  timeZone: string,
): Pick<HeroCardProps, 'title' | 'subtitle' | 'ringIcon'> {
  const { checkCount, doneCount, pendingCount, overdueCount, nextDeadline } = overview;
  if (nextDeadline) {
    const urgentCount = overdueCount > 0 ? overdueCount : nextDeadline.checkCount;
    const deadlineLabel =
      overdueCount > 0 ? 'en retard' : `avant ${formatTime(nextDeadline.dueAt, timeZone)}`;
    return {
      title: `${formatCount(pendingCount, 'contrôle')} à faire`,
      subtitle: urgentCount < pendingCount ? `dont ${urgentCount} ${deadlineLabel}` : deadlineLabel,
    };
  }
  if (!overview.isOpenDay) {
    return {
      title: 'Cuisine fermée',
      subtitle: 'Aucun contrôle n’est attendu aujourd’hui.',
      ringIcon: Moon,
    };
  }
  if (checkCount === 0) {
    return {
      title: 'Rien de prévu',
      subtitle: 'Aucun contrôle n’est planifié pour aujourd’hui.',
      ringIcon: ChefHat,
    };
  }
  if (doneCount < checkCount) {
    const missedCount = checkCount - doneCount - unconfirmedCount;
    return {
      title: 'Journée terminée',
      subtitle:
        missedCount > 0
          ? formatCount(missedCount, 'contrôle manqué', 'contrôles manqués')
          : `${formatCount(unconfirmedCount, 'contrôle')} à confirmer`,
    };
  }
  return {
    title: 'Tout est fait',
    subtitle:
      openAnomalyCount > 0 ? 'Les contrôles du jour sont à jour.' : 'Votre cuisine est impec.',
    ringIcon: Check,
  };
}

function listDayCounts({ overview, openAnomalyCount }: DayCardProps, today: IsoDate): DayCount[] {
  const { receptionCount, readingCount, cleaningDoneCount, cleaningDueCount } = overview;
  return [
    {
      value: String(receptionCount),
      label: pluralizeNoun(receptionCount, 'réception'),
      target: { name: 'ReceptionList' },
    },
    {
      value: String(readingCount),
      label: pluralizeNoun(readingCount, 'relevé'),
      target: { name: 'TemperatureDay', params: { date: today } },
    },
    {
      value: `${cleaningDoneCount}/${cleaningDueCount}`,
      label: pluralizeNoun(cleaningDueCount, 'nettoyage'),
      target: { name: 'Tabs', params: { screen: 'Cleaning' } },
    },
    {
      value: String(openAnomalyCount),
      label: pluralizeNoun(openAnomalyCount, 'anomalie'),
      target: { name: 'AnomalyList' },
      isHighlighted: openAnomalyCount > 0,
    },
  ];
}

export default function DayCard(props: DayCardProps) {
  const { overview } = props;
  const timeZone = useTimeZone();
  const today = useToday();
  const openTarget = useOpenTarget();
  const donePercent = getWholePercent(overview.doneCount, overview.checkCount);
  return (
    <HeroCard
      ratio={donePercent / 100}
      ringLabel={formatPercent(donePercent)}
      {...describeDay(props, timeZone)}
    >
      <View className="mt-0.5 flex-row justify-between border-t border-primary-track pt-3">
        {listDayCounts(props, today).map(({ value, label, target, isHighlighted }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={`${value} ${label}`}
            onPress={() => openTarget(target)}
            className="min-h-12 min-w-12 active:opacity-60"
          >
            <AppText
              variant="figureSmall"
              color={isHighlighted ? 'accent' : 'surface'}
              isScaleLimited
            >
              {value}
            </AppText>
            <AppText
              variant="caption"
              color={isHighlighted ? 'accent' : 'primary-soft'}
              isScaleLimited
            >
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
    </HeroCard>
  );
}
