import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import EmptyState from '../../components/EmptyState';
import type { IsoDate } from '../../domain/businessDay';
import { isOpenDay } from '../../domain/calendar';
import { useSchedule } from '../../hooks/useEstablishment';

export default function EmptyDay({ date }: { date: IsoDate }) {
  return isOpenDay(useSchedule(), date) ? (
    <EmptyState
      icon={CalendarDays}
      title="Aucune tâche prévue"
      message="Le plan de nettoyage indique la prochaine échéance de chaque tâche."
    />
  ) : (
    <EmptyState
      icon={Moon}
      tone="neutral"
      title="Cuisine fermée"
      message="Aucune tâche n’est attendue un jour de fermeture. Celles de la semaine et du mois passent au jour d’ouverture suivant."
    />
  );
}
