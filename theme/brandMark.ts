/** The SVG paths of the brand mark, in a 96 × 96 view box. */
export const BRAND_MARK_PATHS = {
  hat: 'M31 64V54.5a15 15 0 0 1 2.6-29.3 16.5 16.5 0 0 1 28.8 0A15 15 0 0 1 65 54.5V64Z',
  band: 'M31 68h34v6a4 4 0 0 1-4 4H35a4 4 0 0 1-4-4Z',
  check: 'm38.5 43 7 7 12.5-14',
};
