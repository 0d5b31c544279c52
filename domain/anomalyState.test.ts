import { buildAnomaly } from '../test-utils/factories/anomalies';
import { getAnomalyId } from './anomaly';
import { getAnomalySourceType, reopenAnomaly } from './anomalyState';

describe('reopenAnomaly', () => {
  it('clears the closing and takes the text of the draft', () => {
    const anomaly = reopenAnomaly(
      buildAnomaly({ status: 'closed' }),
      buildAnomaly({ title: 'Souris' }),
    );

    expect(anomaly).toMatchObject({
      status: 'open',
      closedAt: null,
      closedBy: null,
      title: 'Souris',
    });
  });
});

describe('getAnomalySourceType', () => {
  it('reads the type when sourceId contains a colon', () => {
    expect(getAnomalySourceType(getAnomalyId('cleaning', 'oil:2027-01-08'))).toBe('cleaning');
  });

  it('falls back to manual for an id with no known prefix', () => {
    expect(getAnomalySourceType('unknown:1')).toBe('manual');
  });
});
