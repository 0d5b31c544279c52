import { useMemo } from 'react';
import { getScheduleVersions } from '../../domain/cleaningSchedule';
import type { CleaningTaskFields } from '../../domain/cleaningTemplate';
import type { CleaningTask } from '../../services/api/types';
import { sortCleaningTasks } from '../../services/selectors/cleaning';
import { buildCreation, buildDeletion, buildEdit } from '../../services/sync/pendingOp';
import { useRows } from '../useRows';
import { useAppServices, useUserServices } from '../useServices';

/** Returns the tasks of the plan by zone and name, paused ones included. */
export function useCleaningTasks(): CleaningTask[] {
  const tasks = useRows('cleaningTasks');
  return useMemo(() => sortCleaningTasks(tasks), [tasks]);
}

export function useCleaningTask(taskId: string | undefined): CleaningTask | undefined {
  return useRows('cleaningTasks').find(task => task.id === taskId);
}

export function useCleaningTaskCommands() {
  const { writer } = useUserServices();
  const { clock } = useAppServices();

  function addTasks(inputs: CleaningTaskFields[]): Promise<void> {
    return writer.saveChanges(
      inputs.map(input => {
        const metadata = writer.createRowMetadata();
        const scheduleVersions = getScheduleVersions([], input, metadata.createdAt);
        return buildCreation('cleaningTasks', { ...metadata, ...input, scheduleVersions });
      }),
    );
  }

  function editTasks(tasks: CleaningTask[], fields: Partial<CleaningTaskFields>): Promise<void> {
    const now = clock.getNow();
    return writer.saveChanges(
      tasks.map(task => {
        const scheduleVersions = getScheduleVersions(
          task.scheduleVersions,
          { ...task, ...fields },
          now,
        );
        return buildEdit('cleaningTasks', task, { ...fields, scheduleVersions });
      }),
    );
  }

  function deleteTask(task: CleaningTask): Promise<void> {
    return writer.saveChanges([buildDeletion('cleaningTasks', task)]);
  }

  return { addTasks, editTasks, deleteTask };
}
