import { useState } from 'react';
import type { DateTimePickerProps } from '../../device/DateTimePicker';
import ModalDialog from './ModalDialog';

export default function BrowserDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [selection, setSelection] = useState(value);
  return (
    <ModalDialog
      title={mode === 'date' ? 'Choisir une date' : 'Choisir une heure'}
      cancelLabel="Annuler"
      confirmLabel="Valider"
      onClose={isConfirmed => (isConfirmed && selection ? onConfirm(selection) : onDismiss())}
    >
      <input
        aria-label="Sélecteur"
        type={mode}
        value={selection}
        onChange={event => setSelection(event.target.value)}
      />
    </ModalDialog>
  );
}
