import SprayCan from 'lucide-react-native/icons/spray-can';
import { useState } from 'react';
import Button, { type ButtonProps } from '../../components/Button';
import type { DisplayedItem } from '../../services/selectors/cleaningResults';
import OccurrenceSheet from './OccurrenceSheet';

interface LateTaskButtonProps {
  item: DisplayedItem;
  variant: ButtonProps['variant'];
}

export default function LateTaskButton({ item, variant }: LateTaskButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Faire la tâche maintenant"
        icon={SprayCan}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OccurrenceSheet item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}
