import { getBusinessMinute, WEEKDAYS, type WallTime } from './businessDay';
import { DEFAULT_CALENDAR, type Calendar, type MealService } from './calendar';
import { listMealServicesInUse, listOpenWeekdays } from './calendarRules';
import { normalizeRecurrence, type Recurrence } from './cleaningSchedule';
import type { CleaningFrequency } from './enums';

interface TemplateTask {
  zone: string;
  name: string;
  frequency: CleaningFrequency;
  product: string;
  method: string;
}

/** The fields of a cleaning task that a manager enters. */
export interface CleaningTaskFields extends Recurrence {
  zone: string;
  name: string;
  product: string | null;
  dose: string | null;
  contactTime: string | null;
  method: string | null;
  active: boolean;
}

const DISINFECTING = {
  product: 'Détergent désinfectant',
  method: 'Retirer les déchets, laver, laisser agir, rincer et sécher.',
};
const DISMANTLING = {
  product: 'Détergent désinfectant',
  method: 'Mettre hors tension, démonter, laver, laisser agir, rincer et sécher.',
};
const EMPTYING = {
  product: 'Détergent désinfectant',
  method: 'Vider, laver, laisser agir, rincer et sécher.',
};
const DEGREASING = {
  product: 'Dégraissant',
  method: 'Laisser refroidir, appliquer, laisser agir, frotter et rincer.',
};
const DESCALING = {
  product: 'Détartrant',
  method: 'Vidanger, lancer un cycle à vide avec le produit, puis un cycle de rinçage.',
};

const TASKS_BY_ZONE: Record<string, Omit<TemplateTask, 'zone'>[]> = {
  'Cuisine chaude': [
    { name: 'Piano et plancha', frequency: 'per_service', ...DEGREASING },
    { name: 'Bain-marie et passe', frequency: 'per_service', ...EMPTYING },
    { name: 'Sols et siphons', frequency: 'daily', ...DISINFECTING },
    { name: 'Four', frequency: 'daily', ...DEGREASING },
    { name: 'Friteuses', frequency: 'daily', ...DEGREASING },
    { name: 'Filtres de hotte', frequency: 'weekly', ...DEGREASING },
    { name: 'Murs', frequency: 'weekly', ...DISINFECTING },
    { name: 'Bouches d’aspiration', frequency: 'monthly', ...DEGREASING },
  ],
  'Préparation froide': [
    { name: 'Plans de travail', frequency: 'per_service', ...DISINFECTING },
    { name: 'Planches et couteaux', frequency: 'per_service', ...DISINFECTING },
    { name: 'Trancheuse et hachoir', frequency: 'per_service', ...DISMANTLING },
    { name: 'Poignées et interrupteurs', frequency: 'daily', ...DISINFECTING },
    { name: 'Lave-mains', frequency: 'daily', ...DISINFECTING },
    { name: 'Machine à glaçons', frequency: 'monthly', ...DISMANTLING },
  ],
  Plonge: [
    { name: 'Bacs de plonge', frequency: 'per_service', ...EMPTYING },
    { name: 'Lave-vaisselle', frequency: 'daily', ...DISMANTLING },
    { name: 'Détartrage du lave-vaisselle', frequency: 'monthly', ...DESCALING },
  ],
  'Chambres froides': [
    { name: 'Cellule de refroidissement', frequency: 'daily', ...EMPTYING },
    { name: 'Chambres froides', frequency: 'weekly', ...EMPTYING },
    { name: 'Évaporateurs', frequency: 'monthly', ...DISMANTLING },
  ],
  Réserve: [
    { name: 'Réserve sèche', frequency: 'weekly', ...DISINFECTING },
    { name: 'Étagères et chariots', frequency: 'weekly', ...EMPTYING },
  ],
  'Local poubelles': [
    { name: 'Poubelles', frequency: 'daily', ...EMPTYING },
    { name: 'Local poubelles', frequency: 'weekly', ...DISINFECTING },
  ],
  'Vestiaires et sanitaires': [{ name: 'Sanitaires', frequency: 'daily', ...DISINFECTING }],
};

/** Task names are unique within the template. */
export const CLEANING_TEMPLATE: TemplateTask[] = Object.entries(TASKS_BY_ZONE).flatMap(
  ([zone, tasks]) => tasks.map(task => ({ ...task, zone })),
);

function listMealServicesOrDefaults(calendar: Calendar): MealService[] {
  const mealServices = listMealServicesInUse(calendar.mealServices);
  return mealServices.length > 0 ? mealServices : DEFAULT_CALENDAR.mealServices;
}

/** Returns the end of the last meal service of the business day. */
export function getClosingTime(calendar: Calendar): WallTime {
  return listMealServicesOrDefaults(calendar)
    .map(mealService => mealService.endTime)
    .reduce((latest, time) =>
      getBusinessMinute(time) > getBusinessMinute(latest) ? time : latest,
    );
}

/**
 * Returns tasks that are due at calendar's closing time. Weekly tasks are spread over the open
 * weekdays, and monthly tasks are one week apart.
 */
export function buildTemplateTasks(
  templateTasks: TemplateTask[],
  calendar: Calendar,
): CleaningTaskFields[] {
  const openWeekdays = listOpenWeekdays(listMealServicesOrDefaults(calendar));
  return templateTasks.map(task => {
    const index = templateTasks.filter(other => other.frequency === task.frequency).indexOf(task);
    const recurrence = normalizeRecurrence({
      frequency: task.frequency,
      dueTime: getClosingTime(calendar),
      weekdays: openWeekdays.filter((_, dayIndex) => dayIndex === index % openWeekdays.length),
      dayOfMonth: 1 + index * WEEKDAYS.length,
    });
    return { ...task, ...recurrence, dose: null, contactTime: null, active: true };
  });
}
