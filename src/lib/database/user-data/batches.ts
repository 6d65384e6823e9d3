/** Receives a fraction from 0 to 1. Work continues when it resolves, so a screen can paint first. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Bounds the time between two progress reports, and the temporary memory of one step. */
const BATCH_SIZE = 500;

/** Calls `processBatch` for consecutive slices of `items`, and reports progress after each. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void>,
  reportProgress?: ReportProgress,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    await processBatch(batch);
    await reportProgress?.((start + batch.length) / items.length);
  }
}
