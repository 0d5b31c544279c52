import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import DateTimeField from '../../components/DateTimeField';
import IconButton from '../../components/IconButton';
import { addDaysToDate, type IsoDate } from '../../domain/businessDay';

const SHORTCUT_DAY_COUNTS = [1, 2, 3, 5];

interface UseByFieldProps {
  /** An empty string means no date. */
  value: IsoDate;
  onChange: (useBy: IsoDate) => void;
  /** The day « J » of the shortcuts. */
  baseDate: IsoDate;
  isOptional?: boolean;
  error?: string;
}

export default function UseByField({
  value,
  onChange,
  baseDate,
  isOptional,
  error,
}: UseByFieldProps) {
  return (
    <View className="gap-2">
      <View className="flex-row items-end">
        <View className="flex-1">
          <DateTimeField
            mode="date"
            label="DLC"
            isOptional={isOptional}
            value={value || baseDate}
            isEmpty={value === ''}
            error={error}
            onChange={onChange}
          />
        </View>
        {isOptional && value !== '' && (
          <View className="-mr-2 pb-0.5">
            <IconButton isFlat icon={X} label="Effacer la DLC" onPress={() => onChange('')} />
          </View>
        )}
      </View>
      <View role="radiogroup" aria-label="Raccourcis de DLC" className="flex-row flex-wrap gap-2">
        {SHORTCUT_DAY_COUNTS.map(dayCount => {
          const date = addDaysToDate(baseDate, dayCount);
          return (
            <Chip
              key={dayCount}
              label={`J+${dayCount}`}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
      </View>
    </View>
  );
}
