import { assertNotCancelled } from '@/lib/cancellation';

/** With the item that overruns it, a slice stays under 50 ms on a phone. */
const SLICE_DURATION_MS = 25;

/** Runs synchronous work in slices, so that the interface can draw and take taps between them. */
export type TimeSlicer = {
  yieldToInterface: () => Promise<void>;
  /** Like `items.map`. Rejects with `CancelledError` once the signal is aborted. */
  mapItems: <Item, Result>(
    items: readonly Item[],
    transform: (item: Item, index: number) => Result,
  ) => Promise<Result[]>;
};

export function createTimeSlicer(signal: AbortSignal): TimeSlicer {
  let sliceStart = Date.now();

  async function yieldToInterface(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    assertNotCancelled(signal);
    sliceStart = Date.now();
  }

  async function mapItems<Item, Result>(
    items: readonly Item[],
    transform: (item: Item, index: number) => Result,
  ): Promise<Result[]> {
    assertNotCancelled(signal);
    const results: Result[] = [];
    for (const item of items) {
      if (Date.now() - sliceStart >= SLICE_DURATION_MS) await yieldToInterface();
      results.push(transform(item, results.length));
    }
    return results;
  }

  return { yieldToInterface, mapItems };
}
