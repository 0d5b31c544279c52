import { fireEvent, screen } from '@testing-library/react-native';
import { buildClosure } from '../../test-utils/factories/establishment';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { openTab, pickDateTime, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openEquipmentHistory } from '../../test-utils/steps/temperatures';

const fridge = buildEquipment({ createdAt: '2027-01-06T08:00:00.000Z' });

/** Returns one reading a morning from 4 January. */
function buildDailyReadings(values: number[]) {
  return values.map((tempC, index) =>
    buildReading(fridge, { tempC, takenAt: `2027-01-0${4 + index}T07:00:00.000Z` }),
  );
}

describe('equipment history', () => {
  const novemberReading = buildReading(fridge, { takenAt: '2026-11-01T08:00:00.000Z' });

  async function renderHistory(tempReadings) {
    await renderApp({ equipment: [fridge], tempReadings });
    await openEquipmentHistory('Frigo viandes');
  }

  it.each([
    ['mean', '3,5°'],
    ['compliance rate', '75 %'],
  ])('shows the %s of the period', async (_statistic, expected) => {
    await renderHistory(buildDailyReadings([2, 3, 2.5, 6.5]));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('omits a reading that precedes the period', async () => {
    await renderHistory([novemberReading]);

    expect(screen.getByText('Aucun relevé sur cette période')).toBeOnTheScreen();
  });

  it('includes an older reading in a longer period', async () => {
    await renderHistory([novemberReading]);

    await selectRadio('90 jours');

    expect(screen.getByRole('img', { name: /1 relevé, 0 alerte/ })).toBeOnTheScreen();
  });

  it('shows the point nearest to a touch', async () => {
    await renderHistory(buildDailyReadings([2, 3]));

    fireEvent(screen.getByRole('img', { name: /^Courbe/ }), 'responderGrant', {
      nativeEvent: { locationX: 0, locationY: 90 },
    });

    expect(screen.getByText('04/01/2027 à 8 h')).toBeOnTheScreen();
  });

  it('shows the drift notice after five rising readings near the limit', async () => {
    await renderHistory(buildDailyReadings([2, 2.4, 2.9, 3.2, 3.6]));

    expect(screen.getByText('En hausse depuis 4 jours.')).toBeOnTheScreen();
  });
});

describe('kitchen log', () => {
  async function renderLog() {
    await renderApp({
      equipment: [fridge],
      tempReadings: [buildReading(fridge, { takenAt: '2027-01-06T09:00:00.000Z' })],
      closures: [buildClosure({ startDate: '2027-01-07', endDate: '2027-01-07' })],
    });
    await openTab('Températures');
    await pressButton('Journal des relevés');
  }

  it('shows due, closed, complete and missed entries, newest day first', async () => {
    await renderLog();

    const badges = screen.getAllByText(/^(À relever|Fermé|Complète|Non relevé)$/);

    expect(badges.map(badge => badge.props.children)).toEqual([
      'À relever',
      'Fermé',
      'Complète',
      'Non relevé',
    ]);
  });

  it('lists the equipment that is out of service on a day', async () => {
    await renderApp({
      role: 'staff',
      equipment: [fridge],
      closures: [buildClosure({ equipmentId: fridge.id })],
    });

    await pressButton('0 relevé');

    expect(screen.getByText('Hors service')).toBeOnTheScreen();
  });

  it('opens the keypad of equipment that the current round still expects', async () => {
    await renderLog();
    await pickDateTime('Aller à un jour', '2027-01-08');

    await pressButton(/^Frigo viandes/);

    expect(screen.getByText('Saisissez la température')).toBeOnTheScreen();
  });

  it('opens the readings of a picked day', async () => {
    await renderLog();

    await pickDateTime('Aller à un jour', '2027-01-06');

    expect(screen.getByRole('button', { name: /Frigo viandes/ })).toHaveTextContent(
      /10 h · Yanis.*3,0 °C/,
    );
  });
});
