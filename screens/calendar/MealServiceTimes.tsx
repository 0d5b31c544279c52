import Card from '../../components/Card';
import DateTimeField from '../../components/DateTimeField';
import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import type { WallTime } from '../../domain/businessDay';
import type { Calendar, MealService, Round } from '../../domain/calendar';
import {
  getRoundViolation,
  updateMealService,
  updateRound,
  type RoundViolation,
} from '../../domain/calendarRules';
import { formatWallTime } from '../../domain/frenchFormat';
import type { CalendarEditorProps } from './MealServiceGrid';

const VIOLATION_MESSAGES: Record<RoundViolation, string> = {
  due_before_start: 'L’heure limite doit suivre le début de la tournée.',
  overlaps_other_round: 'Une autre tournée commence avant cette heure limite.',
};

interface TimeField {
  label: string;
  value: WallTime;
  hint?: string;
  error?: string;
  applyTime: (time: WallTime) => Calendar;
}

function listRoundFields(calendar: Calendar, round: Round): TimeField[] {
  const violation = getRoundViolation(round, calendar.rounds);
  return [
    {
      label: `Début de la tournée du ${round.name}`,
      value: round.startTime,
      applyTime: startTime => updateRound(calendar, round.id, { startTime }),
    },
    {
      label: `Limite de la tournée du ${round.name}`,
      value: round.dueTime,
      hint: 'Passé cette heure, les relevés sont en retard.',
      error: violation ? VIOLATION_MESSAGES[violation] : undefined,
      applyTime: dueTime => updateRound(calendar, round.id, { dueTime }),
    },
  ];
}

interface MealServiceTimesProps extends CalendarEditorProps {
  mealService: MealService;
}

/** The times of one meal service and of its temperature round. */
export default function MealServiceTimes({
  mealService,
  calendar,
  onChange,
  isReadOnly,
}: MealServiceTimesProps) {
  const round = calendar.rounds.find(({ id }) => id === mealService.id);
  const fields: TimeField[] = [
    ...(round ? listRoundFields(calendar, round) : []),
    {
      label: `Fin du service du ${mealService.name}`,
      value: mealService.endTime,
      hint: 'Échéance des nettoyages d’après service.',
      applyTime: endTime => updateMealService(calendar, mealService.id, { endTime }),
    },
  ];

  return (
    <>
      <SectionHeader title={`Horaires du ${mealService.name}`} />
      {isReadOnly ? (
        <RowGroup>
          {fields.map(({ label, value }) => (
            <DetailRow key={label} label={label} value={formatWallTime(value)} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          {fields.map(({ applyTime, ...field }) => (
            <DateTimeField
              key={field.label}
              mode="time"
              onChange={time => onChange(applyTime(time))}
              {...field}
            />
          ))}
        </Card>
      )}
    </>
  );
}
