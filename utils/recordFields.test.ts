import { buildEstablishment } from '../test-utils/factories/establishment';
import { buildFryer } from '../test-utils/factories/oil';
import { buildEquipment } from '../test-utils/factories/temperatures';
import { listFieldChanges } from './recordFields';

const equipment = [buildEquipment({ id: 'fridge' }), buildFryer({ id: 'fryer' })];
const tables = { establishments: [buildEstablishment()], equipment, suppliers: [] };

it.each([
  ['tempReadings', 'tempC', -18, 3.5, ['Température', '−18,0\u00a0°C', '3,5\u00a0°C']],
  ['tempReadings', 'comment', null, 'Porte ouverte', ['Commentaire', '—', 'Porte ouverte']],
  [
    'coolingCycles',
    'endAt',
    null,
    '2027-01-08T23:30:00.000Z',
    ['Fin', '—', '09/01/2027 à 0\u00a0h\u00a030'],
  ],
  ['tempReadings', 'equipmentId', 'fridge', null, ['Équipement', 'Frigo viandes', '—']],
  ['oilLogs', 'fryerId', 'fryer', null, ['Friteuse', 'Friteuse frites', '—']],
  ['receptions', 'decision', 'accepted', 'refused', ['Décision', 'Acceptée', 'Refusée']],
  ['receptions', 'packagingOk', true, false, ['Emballage intact', 'Oui', 'Non']],
  ['equipment', 'minC', 0, null, ['Minimum', '0\u00a0°C', '—']],
  ['correctiveActions', 'photoKey', 'a', 'b', ['Pièce jointe', 'Ancienne photo', 'Nouvelle photo']],
])(
  'describes a change of %s.%s in French',
  (table, field, oldValue, newValue, [label, before, after]) => {
    const changes = listFieldChanges(table, { [field]: oldValue }, { [field]: newValue }, tables);

    expect(changes).toEqual([{ label, before, after }]);
  },
);

it('omits unchanged fields and sync columns', () => {
  const before = { tempC: 3, editedAt: null };
  const after = { tempC: 3, editedAt: '2027-01-08T08:00:00.000Z' };

  expect(listFieldChanges('tempReadings', before, after, tables)).toEqual([]);
});
