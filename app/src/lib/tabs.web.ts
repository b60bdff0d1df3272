import { inTurn } from './inTurn';

export async function withDeviceLock<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  // Browsers offer locks only on HTTPS and localhost.
  return window.isSecureContext ? navigator.locks.request(name, work) : inTurn(name, work);
}

export function onChangeInOtherTab(keyPrefix: string, listener: () => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key === null || key.startsWith(keyPrefix)) listener();
  });
}
