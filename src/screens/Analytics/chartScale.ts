const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

function roundUpToAxisStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  return Math.ceil(magnitude * (ROUND_STEPS.find(step => step * magnitude >= value) ?? 10));
}

/** Returns three axis values from the top to the bottom. They are round integers, and include 0. */
export function calculateAxisValues(values: number[]): [number, number, number] {
  const max = Math.max(...values.map(Math.abs));
  if (values.some(value => value < 0)) {
    return [roundUpToAxisStep(max), 0, -roundUpToAxisStep(max)];
  }
  const step = roundUpToAxisStep(max / 2);
  return [2 * step, step, 0];
}
