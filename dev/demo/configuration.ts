import { randomUUID } from 'node:crypto';
import { WEEKDAYS, type Instant } from '../../domain/businessDay';
import { DEFAULT_CALENDAR, type Calendar } from '../../domain/calendar';
import { buildTemplateTasks, CLEANING_TEMPLATE } from '../../domain/cleaningTemplate';
import type { WritableTable } from '../../domain/tables';
import type { SeedOperation } from '../ApiClient';

const EQUIPMENT = [
  { name: 'Frigo viandes', kind: 'fridge', minC: 0, maxC: 4 },
  { name: 'Frigo poissons', kind: 'fridge', minC: 0, maxC: 2 },
  { name: 'Tour pâtisserie', kind: 'fridge', minC: 0, maxC: 4 },
  { name: 'Saladette', kind: 'fridge', minC: 0, maxC: 4 },
  { name: 'Chambre froide', kind: 'fridge', minC: 0, maxC: 3 },
  { name: 'Frigo légumes', kind: 'fridge', minC: null, maxC: 8 },
  { name: 'Congélateur', kind: 'freezer', minC: null, maxC: -18 },
  { name: 'Bac à glaces', kind: 'freezer', minC: null, maxC: -18 },
  { name: 'Bain-marie', kind: 'hot_holding', minC: 63, maxC: null },
  { name: 'Friteuse frites', kind: 'fryer', minC: null, maxC: 175 },
  { name: 'Friteuse poissons', kind: 'fryer', minC: null, maxC: 175 },
];

/** The phone numbers are in a range reserved for fiction. */
export const SUPPLIERS = [
  {
    id: 'butcher',
    name: 'Boucherie Martin',
    category: 'Viandes',
    contact: '01 99 00 12 34',
    deliveryCategory: 'chilled',
    maxC: 4,
    products: ['Épaule de veau', 'Cuisses de canard', 'Paleron de bœuf'],
  },
  {
    id: 'fishmonger',
    name: 'Marée du Guilvinec',
    category: 'Poissons',
    contact: '02 61 91 45 67',
    deliveryCategory: 'highly_perishable',
    maxC: 2,
    products: ['Dos de cabillaud', 'Filet de saumon', 'Noix de Saint-Jacques'],
  },
  {
    id: 'dairy',
    name: 'Laiterie des Prés',
    category: 'Crèmerie',
    contact: 'commandes@laiterie.example',
    deliveryCategory: 'chilled',
    maxC: 4,
    products: ['Crème fraîche', 'Beurre doux', 'Œufs plein air'],
  },
  {
    id: 'greengrocer',
    name: 'Primeurs Garnier',
    category: 'Fruits et légumes',
    contact: '01 99 00 78 90',
    deliveryCategory: 'produce',
    maxC: 8,
    products: ['Mesclun', 'Champignons de Paris', 'Poireaux'],
  },
  {
    id: 'frozen',
    name: 'Givre et Cie',
    category: 'Surgelés',
    contact: 'livraison@givre.example',
    deliveryCategory: 'frozen',
    maxC: -18,
    products: ['Petits pois', 'Framboises', 'Pâte feuilletée'],
  },
];

export function buildCalendar(closedWeekday: number, effectiveFrom: Instant): Calendar {
  const weekdays = WEEKDAYS.filter(weekday => weekday !== closedWeekday);
  return {
    effectiveFrom,
    mealServices: DEFAULT_CALENDAR.mealServices.map(mealService => ({ ...mealService, weekdays })),
    rounds: DEFAULT_CALENDAR.rounds.map(round => ({ ...round, weekdays })),
  };
}

export function generateConfiguration(calendar: Calendar): SeedOperation[] {
  function buildOperations(table: WritableTable, rows: object[]): SeedOperation[] {
    return rows.map(row => ({
      table,
      payload: { id: randomUUID(), ...row },
      createdAt: calendar.effectiveFrom,
    }));
  }
  return [
    ...buildOperations('calendars', [calendar]),
    ...buildOperations(
      'equipment',
      EQUIPMENT.map((equipment, sortOrder) => ({ ...equipment, sortOrder, active: true })),
    ),
    ...buildOperations(
      'suppliers',
      SUPPLIERS.map(({ id, name, category, contact }) => ({
        id,
        name,
        category,
        contact,
        archived: false,
      })),
    ),
    ...buildOperations('cleaningTasks', buildTemplateTasks(CLEANING_TEMPLATE, calendar)),
  ];
}
