import Banner from '../../components/Banner';
import type { Instant } from '../../domain/businessDay';
import { formatTime } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useUserNames } from '../../hooks/useUsers';
import { isUndoneMiss, type DisplayedItem } from '../../services/selectors/cleaningResults';
import { getItemAppearance } from './cleaningAppearance';
import { formatDay, formatDayAndTime } from './itemLabels';

function formatNextStep(item: DisplayedItem, now: Instant, timeZone: string): string | null {
  if (item.isUnconfirmed) {
    return 'Ce téléphone n’est pas à jour : un collègue l’a peut-être faite à temps.';
  }
  if (item.isPending) {
    return item.availableAt > now
      ? `Vous pourrez la valider ${formatDay(item.availableAt, now, timeZone)} à partir de ${formatTime(item.availableAt, timeZone)}.`
      : `Elle sera manquée ${formatDay(item.deadline, now, timeZone)} après ${formatTime(item.deadline, timeZone)}.`;
  }
  return isUndoneMiss(item)
    ? 'Vous pouvez encore la faire : elle sera notée « Faite en retard ».'
    : null;
}

/** States the status of item, who recorded it and what happens next. */
export default function StatusBanner({ item }: { item: DisplayedItem }) {
  const now = useNow();
  const timeZone = useTimeZone();
  const getUserName = useUserNames();
  const { label, tone, icon } = getItemAppearance(item);
  const { record } = item;
  const sentences = [
    record?.doneAt &&
      `Par ${getUserName(record.userId)}, ${formatDayAndTime(record.doneAt, now, timeZone)}.`,
    record?.reason && `Motif : « ${record.reason} ».`,
    record?.comment && `Commentaire : « ${record.comment} ».`,
    formatNextStep(item, now, timeZone),
  ];
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={`${label}.`}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
