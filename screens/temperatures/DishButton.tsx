import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import IconButton from '../../components/IconButton';
import DishSheet, { type DishSheetProps } from './DishSheet';

/** A header button and the sheet that it opens. */
export default function DishButton(props: Omit<DishSheetProps, 'onClose'>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon={Pencil} label="Changer de plat" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <DishSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
