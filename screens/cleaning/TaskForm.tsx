import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { WALL_TIME_PATTERN } from '../../domain/businessDay';
import { getScheduleVersions, type Recurrence } from '../../domain/cleaningSchedule';
import { CLEANING_TEMPLATE, getClosingTime } from '../../domain/cleaningTemplate';
import { useCleaningTaskCommands, useCleaningTasks } from '../../hooks/cleaning/useCleaningTasks';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useSyncedForm } from '../../hooks/form/useSyncedForm';
import { useCurrentCalendar } from '../../hooks/settings/useCalendarSettings';
import { useNow } from '../../hooks/useNow';
import type { CleaningTask } from '../../services/api/types';
import { listSuggestions } from '../../utils/suggestions';
import RecurrenceFields from './RecurrenceFields';
import ScheduleBanner from './ScheduleBanner';
import { getTaskFormValues, toTaskFields } from './taskFormValues';
import { INSTRUCTION_FIELDS } from './TaskInstructions';

function isRecurrenceComplete({ frequency, dueTime, weekdays, dayOfMonth }: Recurrence): boolean {
  return (
    WALL_TIME_PATTERN.test(dueTime) &&
    (frequency !== 'weekly' || weekdays.length > 0) &&
    (frequency !== 'monthly' || dayOfMonth !== null)
  );
}

/** Edits task, or creates one when task is undefined. */
export default function TaskForm({ task }: { task: CleaningTask | undefined }) {
  const now = useNow();
  const otherTasks = useCleaningTasks().filter(other => other.id !== task?.id);
  const { addTasks, editTasks } = useCleaningTaskCommands();
  const { closeWithSuccess } = useSaveFeedback();
  const closingTime = getClosingTime(useCurrentCalendar());
  const form = useSyncedForm(getTaskFormValues(task, closingTime));
  const values = form.watch();
  const fields = { ...toTaskFields(values, otherTasks), active: task?.active ?? true };
  const scheduleVersions = getScheduleVersions(task?.scheduleVersions ?? [], fields, now);
  const zones = [...otherTasks, ...CLEANING_TEMPLATE].map(({ zone }) => zone);

  const submission = useFormSubmit(form, async () => {
    await (task ? editTasks([task], fields) : addTasks([fields]));
    closeWithSuccess('Tâche enregistrée');
  });

  return (
    <Screen
      header={<StackHeader isForm title={task ? 'Modifier la tâche' : 'Nouvelle tâche'} />}
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Tâche"
        placeholder="Plans de travail, hotte…"
        requiredMessage="Indiquez ce qu’il faut nettoyer."
      />
      <FormTextField
        control={form.control}
        name="zone"
        label="Zone"
        requiredMessage="Choisissez ou saisissez une zone."
        getSuggestions={text => listSuggestions(zones, text)}
      />
      <RecurrenceFields form={form} />
      {isRecurrenceComplete(fields) && (
        <ScheduleBanner
          isNew={!task}
          task={{ ...fields, id: 'preview', deletedAt: null, scheduleVersions }}
        />
      )}
      <SectionHeader title="Consignes" />
      {INSTRUCTION_FIELDS.map(({ name, label, placeholder }) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          label={label}
          placeholder={placeholder}
          isOptional
          multiline={name === 'method'}
        />
      ))}
    </Screen>
  );
}
