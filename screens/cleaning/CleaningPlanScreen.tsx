import uniqBy from 'lodash/uniqBy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListScreen from '../../components/ListScreen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import { formatCount } from '../../domain/frenchFormat';
import { useCleaningTasks } from '../../hooks/cleaning/useCleaningTasks';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { useIsManager } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import EmptyPlan from './EmptyPlan';
import PlanTaskRow from './PlanTaskRow';
import ZoneRenameSheet from './ZoneRenameSheet';

export default function CleaningPlanScreen({ navigation }: ScreenProps<'CleaningPlan'>) {
  const tasks = useCleaningTasks();
  const isManager = useIsManager();
  const [renamedZone, setRenamedZone] = useState<string | null>(null);
  const hasTasks = tasks.length > 0;
  const summary = `${formatCount(tasks.length, 'tâche')} · ${formatCount(uniqBy(tasks, 'zone').length, 'zone')}`;

  function renderZoneHeader(zone: string) {
    const renameButton = (
      <View className="-my-3">
        <IconButton
          isFlat
          icon={Pencil}
          label={`Renommer la zone ${zone}`}
          onPress={() => setRenamedZone(zone)}
        />
      </View>
    );
    return <SectionHeader title={zone} trailing={isManager && renameButton} />;
  }

  return (
    <>
      <ListScreen
        header={<StackHeader title="Plan de nettoyage" subtitle={hasTasks ? summary : undefined} />}
        footer={
          hasTasks &&
          isManager && (
            <Button
              label="Ajouter une tâche"
              icon={Plus}
              onPress={() => navigation.navigate('CleaningTaskForm')}
            />
          )
        }
        refresh={usePullToRefresh()}
        items={tasks}
        getKey={task => task.id}
        getSectionTitle={task => task.zone}
        renderSectionHeader={renderZoneHeader}
        renderRow={task => <PlanTaskRow task={task} />}
        placeholder={<EmptyPlan />}
      >
        {hasTasks && isManager && (
          <Button
            label="Compléter avec le modèle"
            icon={ListChecks}
            variant="dashed"
            isCompact
            onPress={() => navigation.navigate('CleaningTemplate')}
          />
        )}
        {hasTasks && !isManager && (
          <Banner tone="neutral" icon={Lock} message="Seul un responsable peut modifier le plan." />
        )}
      </ListScreen>
      {isManager && renamedZone !== null && (
        <ZoneRenameSheet zone={renamedZone} onClose={() => setRenamedZone(null)} />
      )}
    </>
  );
}
