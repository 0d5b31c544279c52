import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import { useCleaningTask } from '../../hooks/cleaning/useCleaningTasks';

export const INSTRUCTION_FIELDS = [
  { name: 'product', label: 'Produit', placeholder: 'Dégraissant, désinfectant…' },
  { name: 'dose', label: 'Dosage', placeholder: 'Selon l’étiquette du produit' },
  { name: 'contactTime', label: 'Temps de contact', placeholder: 'Selon l’étiquette du produit' },
  { name: 'method', label: 'Méthode', placeholder: 'Démonter, laver, rincer, sécher…' },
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
