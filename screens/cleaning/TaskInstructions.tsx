import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import { useCleaningTask } from '../../hooks/cleaning/useCleaningTasks';

export const INSTRUCTION_FIELDS = [
  { name: 'product', label: 'Produit' },
  { name: 'dose', label: 'Dosage' },
  { name: 'contactTime', label: 'Temps de contact' },
  { name: 'method', label: 'Méthode' },
] as const;

/** Renders nothing for a task without instructions. */
export default function TaskInstructions({ taskId }: { taskId: string }) {
  const task = useCleaningTask(taskId);
  const rows = INSTRUCTION_FIELDS.flatMap(({ name, label }) => {
    const value = task?.[name];
    return value ? <DetailRow key={name} label={label} value={value} /> : [];
  });
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
