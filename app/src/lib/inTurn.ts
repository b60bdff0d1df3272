const lastInLine = new Map<string, Promise<unknown>>();

/** Runs work of the same name one after another, within this JavaScript runtime. */
export function inTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const result = (lastInLine.get(name) ?? Promise.resolve()).then(work, work);
  lastInLine.set(name, result);
  return result;
}
