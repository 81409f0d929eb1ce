/** The cost of a pair that cannot be matched. */
export const FORBIDDEN = -1;
export const MAX_COST = 100_000_000;

const UNMATCHED = -1;
const SCALING_FACTOR = 6;

/** Raises the price of the row's cheapest column until its cost exceeds the second by `epsilon`, and returns it. */
function submitBid(costs: Int32Array, prices: Float64Array, epsilon: number): number {
  let bestColumn = 0;
  let bestCost = Infinity;
  let secondCost = Infinity;
  for (let column = 0; column < costs.length; column += 1) {
    const cost = costs[column]! + prices[column]!;
    if (cost >= secondCost || costs[column] === FORBIDDEN) continue;
    secondCost = Math.max(cost, bestCost);
    if (cost < bestCost) {
      bestCost = cost;
      bestColumn = column;
    }
  }
  prices[bestColumn]! += Math.min(secondCost - bestCost, MAX_COST) + epsilon;
  return bestColumn;
}

/**
 * A perfect matching within `tolerance` of the minimum cost, by Bertsekas's auction with epsilon scaling. Returns the row
 * of each column. The matrix is square and must admit a matching; columns beyond the length of a row are forbidden.
 */
export function solveLinearAssignment(
  costRows: readonly Int32Array[],
  tolerance: number,
  reportProgress: (progress: number) => void,
): Int32Array {
  const prices = new Float64Array(costRows.length);
  const rowByColumn = new Int32Array(costRows.length);
  const finalEpsilon = tolerance / costRows.length;
  const phaseCount = Math.floor(Math.log(MAX_COST / finalEpsilon) / Math.log(SCALING_FACTOR));

  for (let phase = 1; phase <= phaseCount; phase += 1) {
    const epsilon = finalEpsilon * SCALING_FACTOR ** (phaseCount - phase);
    rowByColumn.fill(UNMATCHED);
    for (let firstRow = 0; firstRow < costRows.length; firstRow += 1) {
      for (let row = firstRow; row !== UNMATCHED;) {
        const column = submitBid(costRows[row]!, prices, epsilon);
        const outbidRow = rowByColumn[column]!;
        rowByColumn[column] = row;
        row = outbidRow;
      }
    }
    reportProgress(phase / phaseCount);
  }
  return rowByColumn;
}
