import maxBy from 'lodash/maxBy';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useController, useForm } from 'react-hook-form';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { formatCalendarSummary } from '../../domain/calendarLabels';
import { hasOpenWeekday, isValidCalendar } from '../../domain/calendarRules';
import { useCalendarCommands, useCurrentCalendar } from '../../hooks/settings/useCalendarSettings';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useRows } from '../../hooks/useRows';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useIsManager } from '../../hooks/useUsers';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import ReadOnlyBanner from '../settings/ReadOnlyBanner';
import UnsentChangeBanner from '../settings/UnsentChangeBanner';
import MealServiceGrid from './MealServiceGrid';
import MealServiceTimes from './MealServiceTimes';

export default function CalendarSettingsScreen() {
  const isManager = useIsManager();
  const currentCalendar = useCurrentCalendar();
  const savedCalendar = maxBy(useRows('calendars'), 'effectiveFrom');
  const { addCalendar } = useCalendarCommands();
  const { closeWithSuccess } = useSaveFeedback();
  const form = useForm({ defaultValues: { calendar: currentCalendar } });
  const { field } = useController({
    control: form.control,
    name: 'calendar',
    rules: { validate: isValidCalendar },
  });
  const calendar = isManager ? field.value : currentCalendar;

  const submission = useFormSubmit(form, async values => {
    // The first row also records that the manager has confirmed the defaults.
    if (form.formState.isDirty || !savedCalendar) {
      await addCalendar(values.calendar);
    }
    closeWithSuccess('Jours et services enregistrés');
  });
  const errorMessage = hasOpenWeekday(calendar.mealServices)
    ? submission.errorMessage
    : ERROR_MESSAGES.WEEKDAY_REQUIRED;
  const editorProps = { calendar, onChange: field.onChange, isReadOnly: !isManager };

  return (
    <Screen
      header={<StackHeader isForm={isManager} title="Jours et services" />}
      footer={
        isManager && (
          <SubmitButton label="Enregistrer" submission={{ ...submission, errorMessage }} />
        )
      }
    >
      {isManager ? (
        <AppText color="muted">
          Cochez vos services. Un jour sans service est fermé : aucun contrôle n’y est attendu.
        </AppText>
      ) : (
        <ReadOnlyBanner />
      )}
      {savedCalendar && <UnsentChangeBanner table="calendars" rowId={savedCalendar.id} />}
      <MealServiceGrid {...editorProps} />
      <Banner tone="primary" icon={CalendarDays} message={formatCalendarSummary(calendar)} />
      {calendar.mealServices.map(mealService => (
        <MealServiceTimes key={mealService.id} mealService={mealService} {...editorProps} />
      ))}
      <AppText variant="caption" color="muted">
        Une journée va de 4 h à 4 h le lendemain. Un changement s’applique dès son enregistrement et
        ne modifie pas les jours passés.
      </AppText>
    </Screen>
  );
}
