import { setImmediate } from 'node:timers/promises';
import sortBy from 'lodash/sortBy';
import {
  addDaysToDate,
  getBusinessDate,
  getBusinessDayStart,
  getWeekday,
  listDates,
  type Instant,
} from '../../domain/businessDay';
import { DEFAULT_TIME_ZONE, isOpenDay, type Calendar } from '../../domain/calendar';
import { ApiClient } from '../ApiClient';
import type { DevServer } from '../DevServer';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { generateResolution } from './anomalies';
import { generateCleaningRecords } from './cleaning';
import { buildCalendar, generateConfiguration } from './configuration';
import { DemoDay, type Author, type DemoOperation } from './DemoDay';
import { drawLabelImage } from './labelImages';
import { generateOilLogs } from './oil';
import { generateTemperatures, generateWorkInProgress } from './temperatures';
import { generateTraceability } from './traceability';

type Team = Record<Author, ApiClient>;

const DEMO_OPTIONS = {
  seed: 1,
  /** The number of days of history before today. */
  dayCount: 30,
  labelsPerDay: 4,
  /** The labels that get an image, most recent first. The others stay pending. */
  imageCount: Infinity,
  /** Distinguishes the accounts of several kitchens on one server. */
  emailPrefix: '',
};

export type KitchenOptions = typeof DEMO_OPTIONS;

async function signUpTeam(apiUrl: string, emailPrefix: string): Promise<Team> {
  function signUpAuthor(author: Author, fields: object): Promise<ApiClient> {
    const { email, displayName } = TEST_LOGINS[author];
    return ApiClient.signUp(apiUrl, {
      email: emailPrefix + email,
      displayName,
      password: TEST_PASSWORD,
      ...fields,
    });
  }
  const manager = await signUpAuthor('manager', { establishmentName: 'Le Comptoir des Halles' });
  const inviteCode = (await manager.pullRows('establishments'))[0]?.inviteCode;
  return {
    manager,
    staff: await signUpAuthor('staff', { inviteCode }),
    secondStaff: await signUpAuthor('secondStaff', { inviteCode }),
  };
}

/** The manager's operations go last, because closing an anomaly needs a colleague's action. */
async function pushAsAuthors(team: Team, operations: DemoOperation[]): Promise<void> {
  for (const author of ['staff', 'secondStaff', 'manager'] as const) {
    await team[author].pushOperations(
      sortBy(
        operations.filter(operation => operation.author === author),
        ['table', 'createdAt'],
      ),
    );
  }
}

async function generateHistory(
  manager: ApiClient,
  calendar: Calendar,
  now: Instant,
  { seed, labelsPerDay }: KitchenOptions,
): Promise<DemoOperation[]> {
  const equipment = await manager.pullRows('equipment');
  const tasks = await manager.pullRows('cleaningTasks');
  const schedule = { timeZone: DEFAULT_TIME_ZONE, calendars: [calendar], closures: [] };
  const days = listDates({
    from: getBusinessDate(calendar.effectiveFrom, DEFAULT_TIME_ZONE),
    to: getBusinessDate(now, DEFAULT_TIME_ZONE),
  })
    .filter(date => isOpenDay(schedule, date))
    .map(date => new DemoDay(date, seed));
  const operations: DemoOperation[] = [];
  for (const [dayIndex, day] of days.entries()) {
    operations.push(
      ...generateTemperatures(day, equipment),
      ...generateOilLogs(day, dayIndex, equipment),
      ...generateCleaningRecords(day, tasks, schedule),
      ...generateTraceability(day, labelsPerDay),
    );
    // Years take seconds, and a blocked event loop would reuse a connection that the server has closed.
    await setImmediate();
  }
  return operations.filter(operation => operation.createdAt <= now);
}

/** Creates a kitchen and its history up to now through the API. The server's jobs must be stopped. */
export async function seedKitchen(
  server: DevServer,
  now: Instant,
  overrides: Partial<KitchenOptions> = {},
): Promise<Team> {
  const options = { ...DEMO_OPTIONS, ...overrides };
  const today = getBusinessDate(now, DEFAULT_TIME_ZONE);
  const createdAt = getBusinessDayStart(addDaysToDate(today, -options.dayCount), DEFAULT_TIME_ZONE);
  // The kitchen closes on Mondays, or on Sundays when that keeps it open today.
  const calendar = buildCalendar(getWeekday(today) === 1 ? 7 : 1, createdAt);

  await server.setNow(createdAt);
  const team = await signUpTeam(server.url, options.emailPrefix);
  await server.setNow(now);
  await team.manager.pushOperations(generateConfiguration(calendar));

  const history = await generateHistory(team.manager, calendar, now, options);
  const workInProgress = generateWorkInProgress(await team.manager.pullRows('equipment'), now);
  for (const { author, payload } of history
    .filter(({ table }) => table === 'labelPhotos')
    .reverse()
    .slice(0, options.imageCount)) {
    await team[author].uploadPhoto(String(payload.photoKey), await drawLabelImage(payload));
  }
  await pushAsAuthors(team, [...history, ...workInProgress]);
  await server.runJobs();

  const resolutions = (await team.manager.pullRows('anomalies')).flatMap(generateResolution);
  await pushAsAuthors(
    team,
    resolutions.filter(operation => operation.createdAt <= now),
  );
  return team;
}
