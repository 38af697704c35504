/** The number of substitutions, insertions, deletions and adjacent transpositions between two strings. */
export function getEditDistance(first: string, second: string): number {
  let olderRow: number[] = [];
  let previousRow = Array.from({ length: second.length + 1 }, (_, column) => column);
  for (let row = 1; row <= first.length; row += 1) {
    const currentRow = [row];
    for (let column = 1; column <= second.length; column += 1) {
      const substitution = previousRow[column - 1] + (first[row - 1] === second[column - 1] ? 0 : 1);
      const isSwapped =
        row > 1 &&
        column > 1 &&
        first[row - 1] === second[column - 2] &&
        first[row - 2] === second[column - 1];
      const transposition = isSwapped ? olderRow[column - 2] + 1 : Infinity;
      currentRow.push(
        Math.min(substitution, transposition, previousRow[column] + 1, currentRow[column - 1] + 1),
      );
    }
    olderRow = previousRow;
    previousRow = currentRow;
  }
  return previousRow[second.length];
}
