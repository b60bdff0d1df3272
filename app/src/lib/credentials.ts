import type { Session, Tokens } from '@turnout/shared';
import { create } from 'zustand';
import { ApiError } from '../utils/apiError';
import { send } from './http';
import { secrets } from './secrets';
import { withDeviceLock } from './tabs';

export const CREDENTIALS_KEY = 'turnout.session';

/** A copy of what the secure store holds, for screens to watch. */
export const useCredentials = create<{ current: Session | null }>(() => ({ current: null }));

export async function loadCredentials(): Promise<Session | null> {
  const text = await secrets.getItem(CREDENTIALS_KEY);
  const current = text === null ? null : (JSON.parse(text) as Session);
  useCredentials.setState({ current });
  return current;
}

export async function saveCredentials(current: Session | null): Promise<void> {
  await (current
    ? secrets.setItem(CREDENTIALS_KEY, JSON.stringify(current))
    : secrets.removeItem(CREDENTIALS_KEY));
  useCredentials.setState({ current });
}

const signedOut = (): ApiError => new ApiError(401, 'signed_out', 'Please sign in again.');

async function rotate(refusedToken: string): Promise<string> {
  const before = await loadCredentials();
  if (!before) throw signedOut();
  // Another call or tab refreshed while this one waited for its turn.
  if (before.accessToken !== refusedToken) return before.accessToken;

  const tokens = await send('refreshTokens', { body: { refreshToken: before.refreshToken } }).then(
    (response) => response.data.data as Tokens,
    (error: unknown) => {
      // Only the server's own refusal ends a session; a lost answer is tried again later.
      if (error instanceof ApiError && error.status === 401) return null;
      throw error;
    },
  );
  const now = await loadCredentials();
  if (now?.user.id !== before.user.id) throw signedOut();
  if (now.refreshToken !== before.refreshToken) return now.accessToken;
  await saveCredentials(
    tokens && { ...now, accessToken: tokens.accessToken, refreshToken: tokens.refreshToken },
  );
  if (!tokens) throw signedOut();
  return tokens.accessToken;
}

/** Runs `attempt` with the access token, and once more with a new one if that had expired. */
export async function withAccessToken<Result>(
  attempt: (token: string) => Promise<Result>,
): Promise<Result> {
  const token = useCredentials.getState().current?.accessToken;
  if (!token) throw signedOut();
  try {
    return await attempt(token);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) throw error;
    return attempt(await withDeviceLock('refresh', () => rotate(token)));
  }
}
