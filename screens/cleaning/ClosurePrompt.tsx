import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import type { IsoDate } from '../../domain/businessDay';
import { isDateInClosure } from '../../domain/calendar';
import { useRows } from '../../hooks/useRows';
import ClosureSheet from './ClosureSheet';

/** Offers to declare that the kitchen was closed on date, unless a closure already covers it. */
export default function ClosurePrompt({ date }: { date: IsoDate }) {
  const [isOpen, setIsOpen] = useState(false);
  const isDeclared = useRows('closures').some(
    closure => closure.equipmentId === null && isDateInClosure(closure, date),
  );
  return (
    <>
      {isDeclared ? (
        <Banner
          tone="info"
          icon={Moon}
          title="Fermeture déclarée."
          message="La synchronisation annule les anomalies de cette période qui n’ont pas d’action corrective."
        />
      ) : (
        <Button
          label="La cuisine était fermée ?"
          icon={Moon}
          variant="secondary"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <ClosureSheet date={date} onClose={() => setIsOpen(false)} />}
    </>
  );
}
