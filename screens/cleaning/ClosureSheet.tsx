import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DateTimeField from '../../components/DateTimeField';
import ErrorBanner from '../../components/ErrorBanner';
import LoadBoundary from '../../components/LoadBoundary';
import Sheet from '../../components/Sheet';
import {
  addDaysToDate,
  countDaysBetween,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '../../domain/businessDay';
import { formatCount, formatDate } from '../../domain/frenchFormat';
import { useCleaningHistory } from '../../hooks/cleaning/useCleaningPlan';
import { useDiscardConfirmation } from '../../hooks/form/useDiscardGuard';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useCalendarCommands } from '../../hooks/settings/useCalendarSettings';
import { useCommand } from '../../hooks/useCommand';
import { useToday } from '../../hooks/useNow';
import { getInactiveRange } from '../../services/selectors/cleaningResults';

const SEARCH_DAY_COUNT = 45;

interface ClosureSheetProps {
  /** The date of the missed task. The sheet suggests the days without any entry around it. */
  date: IsoDate;
  onClose: () => void;
}

export default function ClosureSheet({ date, onClose }: ClosureSheetProps) {
  const navigation = useNavigation();
  const today = useToday();
  const confirmDiscard = useDiscardConfirmation();
  const { showSuccess } = useSaveFeedback();
  const { addClosure } = useCalendarCommands();
  const { items, ...status } = useCleaningHistory({
    from: addDaysToDate(date, -SEARCH_DAY_COUNT),
    to: addDaysToDate(date, Math.min(SEARCH_DAY_COUNT, countDaysBetween(date, today))),
  });
  const [editedRange, setEditedRange] = useState<DateRange | null>(null);
  const range = editedRange ?? getInactiveRange(items, date, today);
  const isValid = isDateInRange(date, range);
  const rangeError = `La période doit comprendre le ${formatDate(date)}.`;

  const { runCommand, isPending, errorMessage } = useCommand(async () => {
    await addClosure({ startDate: range.from, endDate: range.to, reason: null });
    showSuccess('Fermeture déclarée');
    onClose();
    navigation.goBack();
  });

  return (
    <Sheet
      title="Déclarer une fermeture"
      subtitle="Vérifiez les dates de la période."
      onClose={onClose}
      confirmClose={editedRange ? confirmDiscard : undefined}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label="Déclarer la fermeture"
            isDisabled={!isValid || items.length === 0}
            isLoading={isPending}
            onPress={runCommand}
          />
        </>
      }
    >
      <LoadBoundary status={status}>
        <DateTimeField
          mode="date"
          label="Premier jour de fermeture"
          value={range.from}
          error={range.from > date ? rangeError : undefined}
          onChange={from => setEditedRange({ ...range, from })}
        />
        <DateTimeField
          mode="date"
          label="Dernier jour de fermeture"
          value={range.to}
          error={range.to < date ? rangeError : undefined}
          onChange={to => setEditedRange({ ...range, to })}
        />
        {isValid && (
          <Banner
            tone="info"
            icon={Moon}
            title={`${formatCount(countDaysBetween(range.from, range.to) + 1, 'jour')} de fermeture.`}
            message="Les tâches manquées de cette période seront annulées, sauf celles qui ont une action corrective."
          />
        )}
      </LoadBoundary>
    </Sheet>
  );
}
