import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { buildTemplateTasks, CLEANING_TEMPLATE } from '../../domain/cleaningTemplate';
import { formatCount } from '../../domain/frenchFormat';
import { useCleaningTaskCommands, useCleaningTasks } from '../../hooks/cleaning/useCleaningTasks';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useCurrentCalendar } from '../../hooks/settings/useCalendarSettings';
import { useIsManager } from '../../hooks/useUsers';
import { normalizeSearchText } from '../../utils/text';
import ManagerOnlyScreen from '../settings/ManagerOnlyScreen';
import TemplateZone from './TemplateZone';

export default function CleaningTemplateScreen() {
  // Read once, so the list does not empty while the screen closes after the save.
  const [existingTasks] = useState(useCleaningTasks());
  const isManager = useIsManager();
  const { addTasks } = useCleaningTaskCommands();
  const { closeWithSuccess } = useSaveFeedback();
  const form = useForm<{ excludedNames: string[] }>({ defaultValues: { excludedNames: [] } });
  const excludedNames = form.watch('excludedNames');
  const offeredTasks = differenceBy(
    buildTemplateTasks(CLEANING_TEMPLATE, useCurrentCalendar()),
    existingTasks,
    task => normalizeSearchText(task.name),
  );
  const selectedTasks = offeredTasks.filter(task => !excludedNames.includes(task.name));

  const submission = useFormSubmit(form, async () => {
    await addTasks(selectedTasks);
    closeWithSuccess(formatCount(selectedTasks.length, 'tâche ajoutée', 'tâches ajoutées'));
  });

  function selectTasks(taskNames: string[], isSelected: boolean): void {
    const names = isSelected
      ? difference(excludedNames, taskNames)
      : union(excludedNames, taskNames);
    form.setValue('excludedNames', names, { shouldDirty: true });
  }

  if (!isManager) {
    return <ManagerOnlyScreen title="Modèle de plan" />;
  }
  const header = <StackHeader isForm title="Modèle de plan" />;
  if (offeredTasks.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ListChecks}
          tone="success"
          title="Rien à ajouter"
          message="Toutes les tâches du modèle figurent déjà dans votre plan."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label={
            selectedTasks.length > 0
              ? `Ajouter ${formatCount(selectedTasks.length, 'tâche')}`
              : 'Choisissez une zone'
          }
          isDisabled={selectedTasks.length === 0}
          submission={submission}
        />
      }
    >
      <AppText color="muted">
        Gardez vos zones et décochez ce qui ne vous concerne pas. Les heures suivent vos services,
        et tout reste modifiable.
      </AppText>
      {Object.entries(groupBy(offeredTasks, 'zone')).map(([zone, tasks]) => (
        <TemplateZone
          key={zone}
          zone={zone}
          tasks={tasks}
          excludedNames={excludedNames}
          onSelect={selectTasks}
        />
      ))}
    </Screen>
  );
}
