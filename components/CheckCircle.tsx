import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Icon from './Icon';

interface CheckCircleProps {
  isChecked: boolean;
  /** Smaller and in the primary colour, so that a selection does not look like a finished task. */
  isSelection?: boolean;
}

export default function CheckCircle({ isChecked, isSelection }: CheckCircleProps) {
  const checkedClass = isSelection ? 'bg-primary' : 'bg-success';
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full',
        isSelection ? 'h-7 w-7' : 'h-11 w-11',
        isChecked ? checkedClass : 'border-2 border-outline',
      )}
    >
      {isChecked && (
        <Icon icon={Check} color="surface" size={isSelection ? 16 : 22} strokeWidth={2.5} />
      )}
    </View>
  );
}
