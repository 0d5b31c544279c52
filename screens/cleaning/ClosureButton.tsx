import { useState } from 'react';
import Button from '../../components/Button';
import type { IsoDate } from '../../domain/businessDay';
import ClosureSheet from './ClosureSheet';

/** Opens the sheet that declares a closure of the kitchen on date. */
export default function ClosureButton({ date }: { date: IsoDate }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        label="La cuisine était fermée ?"
        variant="text"
        className="-my-2"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ClosureSheet date={date} onClose={() => setIsOpen(false)} />}
    </>
  );
}
