import { screen } from '@testing-library/react-native';
import { buildFryer, buildOilChange, buildOilCheck } from '../../test-utils/factories/oil';
import {
  fillField,
  openTab,
  pickDateTime,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../test-utils/interactions';
import { renderApp, type RenderOptions } from '../../test-utils/renderApp';
import { openAnomalyList } from '../../test-utils/steps/anomalies';

const fryer = buildFryer();

async function openCheckForm(options: RenderOptions = {}) {
  const app = await renderApp({ role: 'staff', equipment: [fryer], ...options });
  await openTab('Huiles');
  await pressButton('Contrôler, Friteuse frites');
  return app;
}

async function fillCheck(polarPct: string) {
  await selectRadio('Bon');
  await fillField('Composés polaires', polarPct);
}

describe('an oil check', () => {
  it('needs only the visual state', async () => {
    const { server } = await openCheckForm();

    await selectRadio('Bon');
    await pressButton('Enregistrer');

    expect(server.rows.oilLogs).toMatchObject([{ type: 'check', visual: 'good', polarPct: null }]);
  });

  it('warns that it does not clear an earlier failing check', async () => {
    await openCheckForm({ oilLogs: [buildOilCheck(fryer, { polarPct: 27 })] });

    expect(screen.getByText('Cette huile reste à changer,')).toBeOnTheScreen();
  });

  it.each(['24,5', '24.5 %'])('reads %s as 24.5', async text => {
    const { server } = await openCheckForm();

    await fillCheck(text);
    await pressButton('Enregistrer');

    expect(server.rows.oilLogs).toMatchObject([{ polarPct: 24.5 }]);
  });

  it('shows the result while typing', async () => {
    await openCheckForm();

    await fillCheck('21');

    expect(screen.getByText('À surveiller')).toBeOnTheScreen();
  });

  it.each([
    ['Composés polaires', '40,5', 'La valeur doit être comprise entre 0 et 40 %.'],
    ['Composés polaires', '2,4,5', 'Saisissez un nombre, par exemple 4,5.'],
    ['Température du bain', '301', 'La valeur doit être comprise entre −40 et 300 °C.'],
  ])('refuses %s %s with a message', async (label, text, message) => {
    const { server } = await openCheckForm();
    await selectRadio('Bon');

    await fillField(label, text);
    await pressButton('Enregistrer');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.rows.oilLogs).toEqual([]);
  });

  it('requires the visual state', async () => {
    await openCheckForm();

    await pressButton('Enregistrer');

    expect(screen.getByText('Choisissez l’aspect de l’huile.')).toBeOnTheScreen();
  });

  it('warns about a temperature above the limit of the fryer', async () => {
    await openCheckForm();

    await fillField('Température du bain', '182');

    expect(screen.getByText('Bain trop chaud.')).toBeOnTheScreen();
  });

  it('saves filtering, a top-up and a comment', async () => {
    const { server } = await openCheckForm();
    await selectRadio('Bon');

    await toggleCheckbox('Filtration');
    await toggleCheckbox('Appoint');
    await fillField('Commentaire', ' Filtre remplacé ');
    await pressButton('Enregistrer');

    expect(server.rows.oilLogs).toMatchObject([
      { isFiltered: true, isToppedUp: true, comment: 'Filtre remplacé' },
    ]);
  });

  it('keeps its input when the phone cannot store it', async () => {
    const { device } = await openCheckForm();
    await fillCheck('12');
    device.isDiskFull = true;

    await pressButton('Enregistrer');

    expect(screen.getByText(/^Enregistrement impossible/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Composés polaires')).toHaveDisplayValue('12');
  });
});

describe('a check at 27 %', () => {
  it('opens an anomaly and its corrective action sheet when the oil is not changed', async () => {
    const { server } = await openCheckForm();

    await fillCheck('27');
    await pressButton('Enregistrer sans changer');

    expect(server.rows.anomalies).toMatchObject([{ sourceType: 'oil', status: 'open' }]);
    expect(screen.getByRole('heading', { name: 'Action corrective' })).toBeOnTheScreen();
  });

  it('shows no anomaly offline when the oil is changed', async () => {
    const { setOnline } = await openCheckForm();
    await setOnline(false);
    await fillCheck('27');

    await pressButton('J’ai changé l’huile');

    await openAnomalyList();
    expect(screen.getByText(/^Aucune anomalie/)).toBeOnTheScreen();
  });

  it('saves a check and a change when the oil is changed', async () => {
    const { server } = await openCheckForm();
    await fillCheck('27');
    await fillField('Volume d’huile neuve', '12,5');

    await pressButton('J’ai changé l’huile');

    expect(server.rows.oilLogs).toMatchObject([
      { type: 'check', polarPct: 27, isOilChanged: true, volumeLitres: null },
      { type: 'change', volumeLitres: 12.5 },
    ]);
  });

  it('gets one corrective action from the changes that follow it offline', async () => {
    const { server, setOnline } = await openCheckForm();
    await setOnline(false);
    await fillCheck('27');
    await pressButton('Enregistrer sans changer');
    await pressButton('Plus tard');

    for (let changeCount = 0; changeCount < 2; changeCount++) {
      await pressButton('Changer l’huile, Friteuse frites');
      await pressButton('J’ai changé l’huile');
    }
    await setOnline(true);

    expect(server.rows.correctiveActions).toMatchObject([
      { anomalyId: server.rows.anomalies[0]?.id, description: 'Huile changée' },
    ]);
  });

  it('gets its corrective action at once when it is dated before a recorded change', async () => {
    const { server } = await openCheckForm({ oilLogs: [buildOilChange(fryer)] });

    await fillCheck('27');
    await pressButton('Saisir une heure antérieure');
    await pickDateTime('Heure', '08:00');
    await pressButton('Enregistrer sans changer');

    expect(server.rows.correctiveActions).toMatchObject([{ description: 'Huile changée' }]);
  });
});
