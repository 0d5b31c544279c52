export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
