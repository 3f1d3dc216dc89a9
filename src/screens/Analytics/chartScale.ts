const ROUND_STEPS = [1, 2, 4, 6, 8, 10];

function roundUp(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  return magnitude * (ROUND_STEPS.find(step => step * magnitude >= value) ?? 10);
}

/** Returns three axis values from the top to the bottom. They are round integers, and include 0. */
export function calculateAxisValues(values: number[]): [number, number, number] {
  const max = roundUp(Math.max(2, ...values));
  const min = Math.min(...values);
  if (min >= 0) {
    return [max, max / 2, 0];
  }
  const limit = Math.max(max, roundUp(-min));
  return [limit, 0, -limit];
}
