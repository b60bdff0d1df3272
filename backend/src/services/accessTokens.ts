import jwt from 'jsonwebtoken';
import { unauthorized } from '../utils/errors';
import type { Context } from './context';

const LIFETIME_SECONDS = 15 * 60;
const nowInSeconds = ({ clock }: Context): number => Math.floor(clock.now().getTime() / 1000);

export function signAccessToken(context: Context, userId: string): string {
  return jwt.sign({ sub: userId, iat: nowInSeconds(context) }, context.secrets.accessTokens, {
    expiresIn: LIFETIME_SECONDS,
  });
}

export function readAccessToken(
  context: Context,
  token: string,
): { userId: string; expiresAt: number } {
  try {
    const { sub, exp } = jwt.verify(token, context.secrets.accessTokens, {
      algorithms: ['HS256'],
      clockTimestamp: nowInSeconds(context),
    }) as { sub: string; exp: number };
    return { userId: sub, expiresAt: exp * 1000 };
  } catch {
    throw unauthorized();
  }
}
