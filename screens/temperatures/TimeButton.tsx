import upperFirst from 'lodash/upperFirst';
import Clock from 'lucide-react-native/icons/clock';
import Button from '../../components/Button';
import type { Instant } from '../../domain/businessDay';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../utils/dateLabels';

interface TimeButtonProps {
  /** null means the time of the save. */
  instant: Instant | null;
  onPress: () => void;
}

/** Shows the time of the measurement on a keypad screen. */
export default function TimeButton({ instant, onPress }: TimeButtonProps) {
  const now = useNow();
  const timeZone = useTimeZone();
  const label = instant ? upperFirst(formatRelativeTime(instant, now, timeZone)) : 'Autre heure';
  return <Button label={label} icon={Clock} variant="text" isCompact onPress={onPress} />;
}
