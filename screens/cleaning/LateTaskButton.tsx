import SprayCan from 'lucide-react-native/icons/spray-can';
import { useState } from 'react';
import Button, { type ButtonProps } from '../../components/Button';
import type { DisplayedItem } from '../../services/selectors/cleaningResults';
import OccurrenceSheet from './OccurrenceSheet';

interface LateTaskButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  item: DisplayedItem;
}

export default function LateTaskButton({ item, ...buttonProps }: LateTaskButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        label="Faire la tâche"
        icon={SprayCan}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OccurrenceSheet item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}
