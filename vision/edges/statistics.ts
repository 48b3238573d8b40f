/** The value at `fraction` of the sorted `values`, or 0 if there are none. */
export function getQuantile(values: number[], fraction: number): number {
  if (values.length === 0) return 0;
  return new Float64Array(values).sort()[Math.round((values.length - 1) * fraction)];
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}
