import { getChartGeometry } from './chartGeometry';

function buildGeometry(values: number[], fields = {}) {
  const points = values.map((value, index) => ({
    at: `2027-01-0${index + 2}T15:00:00.000Z`,
    value,
    isAlert: false,
  }));
  const range = { from: '2027-01-02', to: '2027-01-08' };
  return getChartGeometry(
    { range, timeZone: 'Europe/Paris', segments: [points], ...fields },
    322,
    200,
  );
}

describe('getChartGeometry', () => {
  it.each([
    [[2.2, 6.5], { min: 0, max: 4 }, [0, 4, 8]],
    [[], { min: 0, max: 4 }, [0, 2, 4, 6]],
    [[-21, -19.5], { min: null, max: -18 }, [-22, -20, -18, -16]],
    [[68, 74], { min: 63, max: null }, [60, 65, 70, 75]],
    [[3], undefined, [3, 4]],
    [[], undefined, [0, 1]],
    [[-40, 300], undefined, [-200, 0, 200, 400]],
  ])('gives values %j with limits %j the ticks %j', (values, limits, expected) => {
    expect(buildGeometry(values, { limits }).valueTicks.map(tick => tick.value)).toEqual(expected);
  });

  it('positions points by time and value', () => {
    expect(buildGeometry([0, 8]).paths).toEqual(['M56.0 174.0L96.0 14.0']);
  });

  it('draws the band between the limits', () => {
    expect(buildGeometry([6.5], { limits: { min: 0, max: 4 } }).band).toEqual({
      top: 94,
      bottom: 174,
    });
  });

  it('omits the points outside the range', () => {
    const { points } = buildGeometry([1, 2, 3], {
      range: { from: '2027-01-03', to: '2027-01-03' },
    });

    expect(points.map(point => point.value)).toEqual([2]);
  });

  it.each([
    ['2027-01-02', ['sam.', 'dim.', 'lun.', 'mar.', 'mer.', 'jeu.', 'ven.']],
    ['2026-12-10', ['14 déc.', '21 déc.', '28 déc.', '4 janv.']],
  ])('labels the dates from %s to 8 January %j', (from, expected) => {
    const { dateTicks } = buildGeometry([], { range: { from, to: '2027-01-08' } });

    expect(dateTicks.map(tick => tick.label)).toEqual(expected);
  });
});
