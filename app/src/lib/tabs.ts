// A phone runs one copy of the app. The web twin coordinates a browser's tabs.

/** Runs work of the same name one after another, across the whole device. */
export { inTurn as withDeviceLock } from './inTurn';

export function onChangeInOtherTab(_keyPrefix: string, _listener: () => void): void {}
