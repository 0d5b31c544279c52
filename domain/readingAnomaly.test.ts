import {
  buildEquipment,
  buildReading,
  buildServiceReading,
} from '../test-utils/factories/temperatures';
import { getReadingAnomaly } from './readingAnomaly';

it('opens no anomaly for a reading within its limits', () => {
  expect(getReadingAnomaly(buildReading(buildEquipment()), 'Frigo viandes')).toBeNull();
});

it('names the dish, the value and the limit of a service alert', () => {
  const reading = buildServiceReading({ product: 'Gratin', tempC: 55 });

  expect(getReadingAnomaly(reading, undefined)?.description).toBe(
    'Gratin à 55,0\u00a0°C (limite\u00a0: 63\u00a0°C min)',
  );
});

it('opens the anomaly of an alert whose equipment name is unknown', () => {
  const reading = buildReading(buildEquipment({ id: 'fridge' }), { id: 'reading', tempC: 6.5 });

  expect(getReadingAnomaly(reading, undefined)).toMatchObject({
    id: 'temperature:reading',
    sourceType: 'temperature',
    equipmentId: 'fridge',
    title: 'Relevé à 6,5\u00a0°C',
  });
});
