import { DEFAULT_CALENDAR } from '@domain/calendar';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
const calendar = { ...DEFAULT_CALENDAR, id: 'calendar' };
const [lunch] = calendar.mealServices;
const [morningRound, eveningRound] = calendar.rounds;

describe('calendars operations', () => {
  it('raises effectiveFrom to the time of the operation', async () => {
    const { manager } = await server.createTeam();

    await manager.pushRow('calendars', calendar, '2027-01-08T07:30:00.000Z');

    expect(await manager.pullRows('calendars')).toMatchObject([
      { effectiveFrom: '2027-01-08T07:30:00.000Z' },
    ]);
  });

  it.each([{ rounds: [] }, { deletedAt: '2027-01-08T08:00:00.000Z' }])(
    'rejects %j on a stored calendar',
    async fields => {
      const { manager } = await server.createTeam();
      await manager.pushRow('calendars', calendar);

      expect((await manager.pushRow('calendars', { ...calendar, ...fields })).errorCode).toBe(
        'OPERATION_NOT_ALLOWED',
      );
    },
  );

  it.each([
    ['no open day', { mealServices: [{ ...lunch, weekdays: [] }] }, 'WEEKDAY_REQUIRED'],
    ['a repeated id', { mealServices: [lunch, lunch] }, 'INVALID_INPUT'],
    ['a null entry', { mealServices: [null] }, 'INVALID_INPUT'],
    [
      'a round due before its start',
      { rounds: [{ ...eveningRound, dueTime: '15:00' }] },
      'END_BEFORE_START',
    ],
    [
      'overlapping rounds',
      { rounds: [{ ...morningRound, dueTime: '17:00' }, eveningRound] },
      'INVALID_INPUT',
    ],
  ])('rejects %s', async (_description, fields, errorCode) => {
    const { manager } = await server.createTeam();

    expect((await manager.pushRow('calendars', { ...calendar, ...fields })).errorCode).toBe(
      errorCode,
    );
  });
});

it('keeps an effectiveFrom that is in the future', async () => {
  const { manager } = await server.createTeam();
  const effectiveFrom = '2027-02-01T03:00:00.000Z';

  await manager.pushRow('calendars', { ...DEFAULT_CALENDAR, id: 'calendar', effectiveFrom });

  expect(await manager.pullRows('calendars')).toMatchObject([{ effectiveFrom }]);
});
