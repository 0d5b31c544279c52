import { screen } from '@testing-library/react-native';
import { buildAnomaly } from '../../test-utils/factories/anomalies';
import { fillField, pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openAnomaly, openAnomalyList } from '../../test-utils/steps/anomalies';
import { openRecordForm } from '../../test-utils/steps/records';

describe('a report', () => {
  it('opens the corrective action sheet once saved', async () => {
    await renderApp();
    await openAnomalyList();

    await pressButton('Signaler une anomalie');
    await pressButton('Nuisibles');
    await pressButton('Signaler');

    expect(screen.getByRole('heading', { name: 'Action corrective' })).toBeOnTheScreen();
  });

  it('can be made by staff', async () => {
    const { server } = await renderApp({ role: 'staff' });
    await openAnomalyList();

    await pressButton('Signaler une anomalie');
    await pressButton('Rappel de produit');
    await fillField('Constat', ' Reblochon, lot 2412 ');
    await pressButton('Signaler');

    expect(server.rows.anomalies).toMatchObject([
      {
        sourceType: 'manual',
        title: 'Rappel de produit',
        description: 'Reblochon, lot 2412',
        userId: 'staff',
      },
    ]);
  });

  it('can be corrected by its author', async () => {
    await renderApp({ role: 'staff', anomalies: [buildAnomaly({ title: 'Coupure de courant' })] });
    await openAnomaly(/Coupure de courant/);

    await openRecordForm();
    await fillField('Objet', 'Coupure d’eau');
    await pressButton('Enregistrer');

    expect(screen.getByText('Objet : Coupure de courant → Coupure d’eau')).toBeOnTheScreen();
  });
});
