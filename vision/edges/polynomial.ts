import type { Point } from "@/vision/types";

/** Coefficients, lowest power first. */
export type Polynomial = number[];

export function evaluatePolynomial(polynomial: Polynomial, x: number): number {
  let value = 0;
  for (let power = polynomial.length - 1; power >= 0; power--)
    value = value * x + polynomial[power];
  return value;
}

/** Gauss-Jordan elimination of an augmented, positive definite matrix, in place. */
function solveLinearSystem(rows: number[][]): number[] {
  const size = rows.length;
  for (let pivot = 0; pivot < size; pivot++) {
    for (let row = 0; row < size; row++) {
      if (row === pivot) continue;
      const factor = rows[row][pivot] / rows[pivot][pivot];
      for (let column = pivot; column <= size; column++)
        rows[row][column] -= factor * rows[pivot][column];
    }
  }
  return rows.map((row, index) => row[size] / row[index]);
}

/**
 * Least squares, for x from -1 to 1. `stiffness` is a ridge penalty on the powers above 1, which
 * keeps the curve from swinging where there are no points.
 */
export function fitPolynomial(points: Point[], degree: number, stiffness: number): Polynomial {
  const moments = new Array<number>(2 * degree + 1).fill(0);
  const targets = new Array<number>(degree + 1).fill(0);
  for (const { x, y } of points) {
    for (let power = 0, term = 1; power < moments.length; power++, term *= x) {
      moments[power] += term;
      if (power <= degree) targets[power] += term * y;
    }
  }
  const rows = targets.map((target, power) => {
    const row = [...moments.slice(power, power + degree + 1), target];
    row[power] += power > 1 ? stiffness : 1e-6;
    return row;
  });
  return solveLinearSystem(rows);
}
