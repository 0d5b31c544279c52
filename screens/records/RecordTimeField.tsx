import Clock from 'lucide-react-native/icons/clock';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import Button from '../../components/Button';
import DateTimeField from '../../components/DateTimeField';
import {
  getBusinessDate,
  getBusinessInstant,
  getZonedInstant,
  type Instant,
  type WallTime,
} from '../../domain/businessDay';
import { getWallClock } from '../../domain/wallClock';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useAppServices } from '../../hooks/useServices';

interface RecordTimeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** A null value means the time of the save. */
  name: FieldPathByValue<Values, Instant | null>;
  /** Completes the labels « Date » and « Heure », for example « de fin ». */
  labelSuffix?: string;
  getError?: (instant: Instant, values: Values) => string | null;
}

/** Lets the user date a record earlier than now. It refuses a future time. */
export default function RecordTimeField<Values extends FieldValues>({
  control,
  name,
  labelSuffix = '',
  getError,
}: RecordTimeFieldProps<Values>) {
  const { clock } = useAppServices();
  const timeZone = useTimeZone();

  function validateInstant(instant: Instant | null, values: Values): string | true {
    if (instant !== null && instant > clock.getNow()) {
      return 'La date et l’heure ne peuvent pas être dans le futur.';
    }
    return getError?.(instant ?? clock.getNow(), values) ?? true;
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateInstant },
  });
  if (field.value === null && !fieldState.error) {
    return (
      <Button
        label="Saisir une heure antérieure"
        icon={Clock}
        variant="text"
        isCompact
        onPress={() => field.onChange(clock.getNow())}
      />
    );
  }
  const { date, time } = getWallClock(field.value ?? clock.getNow(), timeZone);

  /** After midnight, an evening time means the evening of the same business day. */
  function selectTime(newTime: WallTime): void {
    const now = clock.getNow();
    const instant = getZonedInstant(date, newTime, timeZone);
    const businessInstant = getBusinessInstant(getBusinessDate(now, timeZone), newTime, timeZone);
    field.onChange(instant > now && businessInstant <= now ? businessInstant : instant);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={`Date ${labelSuffix}`.trim()}
        value={date}
        onChange={newDate => field.onChange(getZonedInstant(newDate, time, timeZone))}
      />
      <DateTimeField
        mode="time"
        label={`Heure ${labelSuffix}`.trim()}
        value={time}
        error={fieldState.error?.message}
        onChange={selectTime}
      />
    </>
  );
}
