import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import ListScreen from '../../components/ListScreen';
import StackHeader from '../../components/StackHeader';
import { hasClosureEnded } from '../../domain/calendar';
import { useEstablishmentClosures } from '../../hooks/settings/useCalendarSettings';
import { useToday } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { useIsManager } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import type { Closure } from '../../services/api/types';
import { formatClosureDates, formatClosureDuration } from '../../utils/closureLabels';
import RecordMarks from '../records/RecordMarks';
import ReadOnlyBanner from '../settings/ReadOnlyBanner';

export default function ClosureListScreen({ navigation }: ScreenProps<'ClosureList'>) {
  const isManager = useIsManager();
  const today = useToday();
  const [pastClosures, remainingClosures] = partition(
    sortBy(useEstablishmentClosures(), closure => closure.startDate),
    closure => hasClosureEnded(closure, today),
  );

  function getSectionTitle(closure: Closure): string {
    if (hasClosureEnded(closure, today)) {
      return 'Passées';
    }
    return closure.startDate > today ? 'À venir' : 'En cours';
  }

  return (
    <ListScreen
      header={<StackHeader title="Fermetures" subtitle="Congés, jours fériés et travaux" />}
      footer={
        isManager && (
          <Button
            label="Ajouter une fermeture"
            icon={Plus}
            onPress={() => navigation.navigate('ClosureForm')}
          />
        )
      }
      refresh={usePullToRefresh()}
      items={[...remainingClosures, ...pastClosures.reverse()]}
      getKey={closure => closure.id}
      getSectionTitle={getSectionTitle}
      renderRow={closure => (
        <ListRow
          icon={CalendarOff}
          tone={hasClosureEnded(closure, today) ? 'neutral' : 'warning'}
          title={closure.reason ?? 'Fermeture'}
          subtitle={`${formatClosureDates(closure)}\n${formatClosureDuration(closure)}`}
          onPress={
            isManager
              ? () => navigation.navigate('ClosureForm', { closureId: closure.id })
              : undefined
          }
        >
          <RecordMarks table="closures" record={closure} />
        </ListRow>
      )}
      placeholder={
        <EmptyState
          icon={CalendarOff}
          tone="warning"
          title={isManager ? 'Ajoutez votre première fermeture' : 'Aucune fermeture prévue'}
          message="Pendant une fermeture, aucun contrôle n’est attendu et les rapports indiquent « Fermé »."
        />
      }
    >
      {!isManager && <ReadOnlyBanner />}
    </ListScreen>
  );
}
