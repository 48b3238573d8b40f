/** The value at `fraction` of the sorted `values`, or 0 if there are none. */
export function getQuantile(values: number[], fraction: number): number {
  if (values.length === 0) return 0;
  return new Float64Array(values).sort()[Math.round((values.length - 1) * fraction)];
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

/** Element i of the result is the sum of the values before index i. */
export function accumulateValues(values: Float64Array): Float64Array {
  const count = values.length;
  const totals = new Float64Array(count + 1);
  for (let index = 0; index < count; index++) totals[index + 1] = totals[index] + values[index];
  return totals;
}

/** The vertex of the parabola through three consecutive samples, relative to the middle one. */
export function interpolatePeak(before: number, peak: number, after: number): number {
  return (after - before) / (2 * (2 * peak - before - after));
}
