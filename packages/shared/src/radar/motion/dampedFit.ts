// Least squares for a few unknowns, each also pulled toward an expected value.
const SWEEPS = 8;

function sumOfProducts(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = a.length - 1; index >= 0; index--)
    sum += a[index] * b[index];
  return sum;
}

export function meanProduct(a: readonly number[], b: readonly number[]) {
  return sumOfProducts(a, b) / a.length;
}

/**
 * `effects` holds, for each unknown, how it changes every sample. The function
 * returned improves a guess, given what that guess leaves unexplained.
 */
export function dampedFit(
  effects: readonly number[][],
  expected: readonly number[],
  stiffness: readonly number[],
) {
  const matrix = effects.map(() => effects.map(() => 0));
  effects.forEach((effect, i) => {
    for (let j = 0; j <= i; j++) {
      matrix[i][j] = matrix[j][i] = meanProduct(effect, effects[j]);
    }
    matrix[i][i] += stiffness[i];
  });
  return (guess: readonly number[], unexplained: readonly number[]) => {
    const pulls = effects.map(
      (effect, i) =>
        meanProduct(effect, unexplained) +
        stiffness[i] * (expected[i] - guess[i]),
    );
    const changes = guess.map(() => 0);
    for (let sweep = 0; sweep < SWEEPS; sweep++) {
      matrix.forEach((row, i) => {
        changes[i] += (pulls[i] - sumOfProducts(row, changes)) / row[i];
      });
    }
    return guess.map((value, i) => value + changes[i]);
  };
}
