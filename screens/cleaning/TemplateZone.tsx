import { Pressable } from 'react-native';
import CheckCircle from '../../components/CheckCircle';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import type { CleaningTaskFields } from '../../domain/cleaningTemplate';
import { formatCount } from '../../domain/frenchFormat';
import { formatRecurrence } from '../../utils/cleaningLabels';

interface TemplateZoneProps {
  zone: string;
  tasks: CleaningTaskFields[];
  excludedNames: string[];
  onSelect: (taskNames: string[], isSelected: boolean) => void;
}

export default function TemplateZone({ zone, tasks, excludedNames, onSelect }: TemplateZoneProps) {
  const taskNames = tasks.map(task => task.name);
  const selectedCount = taskNames.filter(name => !excludedNames.includes(name)).length;

  function renderTask(task: CleaningTaskFields) {
    const isSelected = !excludedNames.includes(task.name);
    return (
      <Pressable
        key={task.name}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onSelect([task.name], !isSelected)}
        className="active:opacity-60"
      >
        <ListRow
          leading={<CheckCircle isSelection isChecked={isSelected} />}
          title={task.name}
          subtitle={formatRecurrence(task)}
        />
      </Pressable>
    );
  }

  return (
    <RowGroup>
      <SwitchRow
        label={zone}
        description={`${formatCount(selectedCount, 'tâche')} sur ${tasks.length}`}
        value={selectedCount > 0}
        onChange={isSelected => onSelect(taskNames, isSelected)}
      />
      {selectedCount > 0 && tasks.map(renderTask)}
    </RowGroup>
  );
}
