import { clampTransform, scaleTransform } from './zoomTransform';

const viewport = { width: 400, height: 800 };

describe('scaleTransform', () => {
  it('keeps the position of the focal point', () => {
    expect(scaleTransform({ scale: 1, x: 0, y: 0 }, 2, { x: 300, y: 200 }, viewport)).toEqual({
      scale: 2,
      x: -100,
      y: 200,
    });
  });

  it.each([
    [0.1, 1],
    [10, 5],
  ])('limits the factor %d to the scale %d', (factor, expected) => {
    expect(scaleTransform({ scale: 2, x: 0, y: 0 }, factor, { x: 0, y: 0 }, viewport).scale).toBe(
      expected,
    );
  });
});

describe('clampTransform', () => {
  it('stops a drag at the edge of the image', () => {
    expect(clampTransform({ scale: 2, x: 900, y: -900 }, viewport)).toEqual({
      scale: 2,
      x: 200,
      y: -400,
    });
  });
});
