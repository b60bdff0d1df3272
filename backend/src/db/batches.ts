// One statement takes at most 32,767 parameters on the embedded engine.
const ROWS_PER_STATEMENT = 1000;

export async function inBatches<Row>(
  rows: Row[],
  write: (batch: Row[]) => PromiseLike<unknown>,
): Promise<void> {
  for (let first = 0; first < rows.length; first += ROWS_PER_STATEMENT) {
    await write(rows.slice(first, first + ROWS_PER_STATEMENT));
  }
}
