// The row filters of the PNG specification, applied to all four bytes of a pixel at once.

const FILTER_NONE = 0;
const FILTER_SUB = 1;
const FILTER_UP = 2;
const FILTER_AVERAGE = 3;

const LOW_BITS = 0x7f7f7f7f;
const HIGH_BITS = ~LOW_BITS;

/** Adds each pair of bytes modulo 256. */
function addBytes(first: number, second: number): number {
  return ((first & LOW_BITS) + (second & LOW_BITS)) ^ ((first ^ second) & HIGH_BITS);
}

/** Averages each pair of bytes, rounding down. */
function averageBytes(first: number, second: number): number {
  return ((first & second) + (((first ^ second) >>> 1) & LOW_BITS)) | 0;
}

function predictPaeth(left: number, above: number, aboveLeft: number): number {
  let prediction = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    const leftByte = (left >>> shift) & 0xff;
    const aboveByte = (above >>> shift) & 0xff;
    const aboveLeftByte = (aboveLeft >>> shift) & 0xff;
    const leftDistance = Math.abs(aboveByte - aboveLeftByte);
    const aboveDistance = Math.abs(leftByte - aboveLeftByte);
    const aboveLeftDistance = Math.abs(leftByte + aboveByte - 2 * aboveLeftByte);
    let byte = aboveLeftByte;
    if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) byte = leftByte;
    else if (aboveDistance <= aboveLeftDistance) byte = aboveByte;
    prediction |= byte << shift;
  }
  return prediction;
}

/** Replaces the residuals in `row` with pixels. `previousRow` holds the pixels above, or zeros. */
export function unfilterRow(filter: number, row: Int32Array, previousRow: Int32Array): void {
  if (filter === FILTER_NONE) return;
  const width = row.length;
  let left = 0;
  let aboveLeft = 0;
  for (let x = 0; x < width; x += 1) {
    const above = previousRow[x];
    let prediction: number;
    if (filter === FILTER_SUB) prediction = left;
    else if (filter === FILTER_UP) prediction = above;
    else if (filter === FILTER_AVERAGE) prediction = averageBytes(left, above);
    // In flat areas, which make up most of a drawing, the Paeth predictor is a whole neighbour.
    else if (above === aboveLeft) prediction = left;
    else if (left === aboveLeft) prediction = above;
    else prediction = predictPaeth(left, above, aboveLeft);
    const residual = row[x];
    left = residual === 0 ? prediction : addBytes(residual, prediction);
    row[x] = left;
    aboveLeft = above;
  }
}
