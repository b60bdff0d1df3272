import { setTimeout as pause } from 'node:timers/promises';

type Found<T> = T | undefined | null | false;

/** Asks again and again until `look` gives something, and returns that. */
export async function waitFor<T>(
  what: string,
  look: () => Found<T> | Promise<Found<T>>,
  timeoutMs = 30_000,
): Promise<T> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const found = await look();
    if (found) return found;
    if (performance.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await pause(15);
  }
}
