import type { ApiClient } from '../../dev/ApiClient';
import { drawLabelImage, drawLabelJpeg } from '../../dev/demo/labelImages';
import { buildLabel, buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { pushRows } from '../support/TestEnvironment';

export const LONG_SUPPLIER_NAME = 'Coopérative des maraîchers et fruitiers de la vallée du Rhône';

/** Adds four suppliers, five receptions and three labels, of which « Fond brun » has no photo yet. */
export async function seedTraceability(client: ApiClient) {
  const butcher = buildSupplier({ contact: 'Luc Morel, 06 39 98 12 34, commandes@morel.example' });
  const fishmonger = buildSupplier({ name: 'Marée du Nord', category: 'Marée' });
  const grower = buildSupplier({ name: LONG_SUPPLIER_NAME, category: 'Fruits et légumes' });
  await pushRows(client, 'suppliers', [
    butcher,
    fishmonger,
    grower,
    buildSupplier({ name: 'Givre & Cie', category: 'Surgelés', archived: true }),
  ]);
  const veal = { productName: 'Épaule de veau', lot: 'LT-4471', useBy: '2027-01-12' };
  const cod = { productName: 'Dos de cabillaud', lot: 'CB 2701', useBy: '2027-01-07' };
  await pushRows(client, 'receptions', [
    buildReception(butcher, {
      receivedAt: '2027-01-08T06:40:00.000Z',
      tempC: 2.4,
      items: [
        veal,
        ...['Bavette', 'Paleron', 'Jarret', 'Onglet'].map(productName => ({ productName })),
      ],
    }),
    buildReception(butcher, { receivedAt: '2027-01-05T06:55:00.000Z' }),
    buildReception(butcher, {
      receivedAt: '2026-12-18T07:10:00.000Z',
      tempC: 8.2,
      decision: 'refused',
    }),
    buildReception(fishmonger, {
      receivedAt: '2027-01-08T06:05:00.000Z',
      category: 'highly_perishable',
      tempC: 5.5,
      decision: 'refused',
      reason: 'Glace fondue dans les caisses',
      items: [cod],
      notePhotoKey: 'note',
    }),
    buildReception(grower, {
      receivedAt: '2027-01-07T07:20:00.000Z',
      category: 'produce',
      tempC: 6,
      maxC: 8,
      packagingOk: false,
      decision: 'reserve',
      reason: 'Emballage abîmé',
      items: [{ productName: 'Poireaux' }],
    }),
  ]);
  const labels = [
    buildLabel({ lot: 'LT4471', createdAt: '2027-01-08T07:45:00.000Z' }),
    buildLabel({
      product: 'Velouté de potimarron, châtaignes et crème de lard paysan fumé',
      createdAt: '2027-01-07T15:00:00.000Z',
      producedOn: '2027-01-07',
      useBy: '2027-01-10',
    }),
  ];
  await pushRows(client, 'labelPhotos', [
    ...labels,
    buildLabel({ product: 'Fond brun', createdAt: '2027-01-08T07:10:00.000Z' }),
  ]);
  for (const label of labels) {
    await client.uploadPhoto(label.photoKey, await drawLabelImage(label));
  }
  const deliveryNote = await drawLabelJpeg('Bon de livraison', [
    'Marée du Nord',
    'Dos de cabillaud, 6 kg',
  ]);
  await client.uploadPhoto('note', deliveryNote);
}
