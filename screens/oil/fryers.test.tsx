import { screen } from '@testing-library/react-native';
import { buildClosure } from '../../test-utils/factories/establishment';
import { buildFryer, buildOilChange, buildOilCheck } from '../../test-utils/factories/oil';
import {
  fillField,
  openTab,
  pickDateTime,
  pressButton,
  selectRadio,
} from '../../test-utils/interactions';
import { renderApp, type RenderOptions } from '../../test-utils/renderApp';
import { deleteRecord, openRecordForm } from '../../test-utils/steps/records';

const fryer = buildFryer({ createdAt: '2026-09-01T08:00:00.000Z' });

async function openOilTab(options: RenderOptions = {}) {
  const app = await renderApp({ equipment: [fryer], ...options });
  await openTab('Huiles');
  return app;
}

describe('the fryer list', () => {
  it('lets a manager add the first fryer', async () => {
    await openOilTab({ equipment: [] });

    await pressButton('Ajouter une friteuse');
    await fillField('Nom', 'Friteuse poissons');
    await pressButton('Enregistrer');

    expect(screen.getByRole('button', { name: 'Contrôler, Friteuse poissons' })).toBeOnTheScreen();
  });

  it('tells staff to ask their manager for a fryer', async () => {
    await openOilTab({ role: 'staff', equipment: [] });

    expect(screen.getByText(/^Demandez à votre responsable/)).toBeOnTheScreen();
  });

  it('shows an unknown age when no change is recorded', async () => {
    await openOilTab();

    expect(screen.getByText('Huile d’âge inconnu')).toBeOnTheScreen();
  });

  it('shows the visual state of a fryer that is judged by sight', async () => {
    await openOilTab({ oilLogs: [buildOilCheck(fryer, { visual: 'fair' })] });

    expect(screen.getByText('Moyen')).toBeOnTheScreen();
  });

  it('names the failing check when a better measurement follows it', async () => {
    const failingCheck = buildOilCheck(fryer, {
      polarPct: 27,
      loggedAt: '2027-01-07T08:00:00.000Z',
    });

    await openOilTab({ oilLogs: [failingCheck, buildOilCheck(fryer, { polarPct: 22 })] });

    expect(screen.getByText('Constaté hier : 27 %, aspect bon')).toBeOnTheScreen();
  });

  it('shows the time of a measurement of today', async () => {
    await openOilTab({ oilLogs: [buildOilCheck(fryer, { polarPct: 14 })] });

    expect(screen.getByText('de composés polaires, à 9 h')).toBeOnTheScreen();
  });

  it('asks for the daily check when the last one is from yesterday', async () => {
    await openOilTab({ oilLogs: [buildOilCheck(fryer, { loggedAt: '2027-01-07T08:00:00.000Z' })] });

    expect(screen.getByText('Contrôle du jour à faire')).toBeOnTheScreen();
  });

  it('estimates the date of the limit', async () => {
    const oilLogs = [10, 13, 16].map((polarPct, index) =>
      buildOilCheck(fryer, { polarPct, loggedAt: `2027-01-0${6 + index}T08:00:00.000Z` }),
    );

    await openOilTab({ oilLogs });

    expect(screen.getByText(/limite atteinte vers lundi 11 janvier/)).toBeOnTheScreen();
  });

  it('expects no check on a closed day', async () => {
    await openOilTab({ closures: [buildClosure()] });

    expect(screen.getByText('Rien à contrôler aujourd’hui')).toBeOnTheScreen();
  });
});

describe('the fryer detail', () => {
  const bathLogs = [
    buildOilChange(fryer, { loggedAt: '2026-12-24T08:00:00.000Z', volumeLitres: 10 }),
    buildOilChange(fryer, { loggedAt: '2026-12-30T08:00:00.000Z', volumeLitres: 12 }),
    buildOilCheck(fryer, {
      loggedAt: '2027-01-06T08:00:00.000Z',
      polarPct: 26,
      isOilChanged: true,
    }),
    buildOilChange(fryer, { loggedAt: '2027-01-06T08:00:00.000Z', volumeLitres: 15 }),
    buildOilCheck(fryer, { polarPct: 9, tempC: 184 }),
  ];

  async function openDetail() {
    const app = await openOilTab({ oilLogs: bathLogs });
    await pressButton(/^Friteuse frites/);
    return app;
  }

  async function openEditForm(rowName: RegExp) {
    await pressButton(rowName);
    await openRecordForm();
  }

  it('shows the mean oil life', async () => {
    await openDetail();

    expect(screen.getByText('6,5 jours')).toBeOnTheScreen();
  });

  it.each([
    ['30 jours', '37 L'],
    ['7 jours', '15 L'],
  ])('sums the litres of %s to %s', async (period, expected) => {
    await openDetail();

    await selectRadio(period);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('opens a past bath on its checks', async () => {
    await openDetail();

    await pressButton(/Du 30\/12 au 06\/01/);

    expect(screen.getByRole('button', { name: /aspect/ })).toHaveTextContent(/^26\s%/);
  });

  it('returns to a past bath from one of its checks', async () => {
    await openDetail();
    await pressButton(/Du 30\/12 au 06\/01/);
    await pressButton(/^26\s% · aspect/);

    await pressButton('Retour');

    expect(screen.getByRole('heading', { name: 'Bain remplacé' })).toBeOnTheScreen();
  });

  it('lists a past bath with its duration and last value', async () => {
    await openDetail();

    expect(screen.getByRole('button', { name: /Du 30\/12 au 06\/01/ })).toHaveTextContent(
      /^7 jours.*26\s%$/,
    );
  });

  it('marks an overheated check', async () => {
    await openDetail();

    expect(screen.getByText('Trop chaud : 184,0 °C')).toBeOnTheScreen();
  });

  it('merges two baths when the change between them is deleted', async () => {
    await openDetail();

    await pressButton(/^Changement · 15/);
    await deleteRecord();

    expect(screen.getByText('Huile de 9 jours')).toBeOnTheScreen();
  });

  it('asks for a corrective action when an edit makes a check fail', async () => {
    await openDetail();
    await openEditForm(/^9\s% · aspect/);

    await fillField('Composés polaires', '29');
    await pressButton('Enregistrer');

    expect(screen.getByRole('heading', { name: 'Action corrective' })).toBeOnTheScreen();
  });

  it('keeps a failing check and its change together when its time is corrected', async () => {
    const { server } = await openDetail();
    await openEditForm(/^26\s% · aspect/);

    await pickDateTime('Heure', '15:00');
    await pressButton('Enregistrer');

    expect(server.rows.oilLogs.slice(2, 4)).toMatchObject([
      { type: 'check', loggedAt: '2027-01-06T14:00:00.000Z', isOilChanged: true },
      { type: 'change', loggedAt: '2027-01-06T14:00:00.000Z' },
    ]);
  });
});

it('filters the oil history by type', async () => {
  await openOilTab({
    oilLogs: [buildOilCheck(fryer), buildOilChange(fryer, { volumeLitres: 15 })],
  });
  await pressButton('Historique des huiles');

  await selectRadio('Changements');

  expect(screen.getByRole('button', { name: /^Friteuse frites/ })).toHaveTextContent(/15\sL/);
});
