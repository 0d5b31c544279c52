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
      <DateTimeField
        mode="date"
        label="DLC"
        isOptional={isOptional}
        value={value || baseDate}
        isEmpty={value === ''}
        error={error}
        onChange={onChange}
      />
      <View className="flex-row items-center">
        <View
          role="radiogroup"
          aria-label="Raccourcis de DLC"
          className="flex-1 flex-row flex-wrap gap-2"
        >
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
        {isOptional && value !== '' && (
          <IconButton isFlat icon={X} label="Effacer la DLC" onPress={() => onChange('')} />
        )}
      </View>
    </View>
  );
}
