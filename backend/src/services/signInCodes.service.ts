import { createHmac, randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@turnout/shared';
import { and, eq, lt } from 'drizzle-orm';
import { signInCodes } from '../db/schema';
import { MailRefusedError } from '../gateways/mail';
import { badField, Refusal } from '../utils/errors';
import { signInMail } from '../views/signInMail';
import type { Context } from './context';

const CODE_MINUTES = 10;
const WRONG_TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_DAY = 20;

const WRONG_CODE = 'This code is wrong or has expired. Check it, or ask for a new one.';

// Keyed, because a plain hash of six digits is reversed by trying them all.
function hashCode({ secrets }: Context, email: string, code: string): string {
  return createHmac('sha256', secrets.signInCodes).update(`${code}:${email}`).digest('base64url');
}

/** Never looks at the accounts, so its answer cannot reveal one. */
export async function requestCode(context: Context, email: string): Promise<void> {
  const now = context.clock.now().getTime();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(context, email, code),
    expiresAt: now + CODE_MINUTES * MINUTE_MS,
    wrongTries: 0,
  };
  await context.db
    .insert(signInCodes)
    .values({ email, dayStartedAt: now, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });

  try {
    await context.mail.send({ to: email, ...signInMail(code, CODE_MINUTES) });
  } catch (error) {
    if (error instanceof MailRefusedError) {
      throw badField('email', 'Mail to this address is refused. Check its spelling.');
    }
    context.log.warn({ err: error }, 'A sign-in code could not be mailed');
    throw new Refusal(
      503,
      'mail_unavailable',
      'The mail could not be sent. Try again in a moment.',
    );
  }
  context.mail.revealCode(email, code);
}

/** Uses the code up, or throws. */
export async function redeemCode(context: Context, email: string, code: string): Promise<void> {
  const now = context.clock.now().getTime();
  const ofAddress = eq(signInCodes.email, email);
  // Thrown only after the commit: a rollback would forget the wrong try.
  const outcome = await context.db.transaction(async (tx) => {
    const [row] = await tx.select().from(signInCodes).where(ofAddress).for('update');
    if (!row) return 'wrong';
    const { dayStartedAt, wrongTriesToday } =
      now - row.dayStartedAt < DAY_MS ? row : { dayStartedAt: now, wrongTriesToday: 0 };
    if (wrongTriesToday >= WRONG_TRIES_PER_DAY) return 'capped';
    if (!row.codeHash || row.expiresAt <= now || row.wrongTries >= WRONG_TRIES_PER_CODE) {
      return 'wrong';
    }
    if (row.codeHash === hashCode(context, email, code)) {
      await tx.update(signInCodes).set({ codeHash: null }).where(ofAddress);
      return 'right';
    }
    await tx
      .update(signInCodes)
      .set({ wrongTries: row.wrongTries + 1, dayStartedAt, wrongTriesToday: wrongTriesToday + 1 })
      .where(ofAddress);
    return 'wrong';
  });

  if (outcome === 'wrong') throw new Refusal(401, 'wrong_code', WRONG_CODE, { code: WRONG_CODE });
  if (outcome === 'capped') {
    const message = `This address has reached the limit of ${WRONG_TRIES_PER_DAY} wrong codes a day. Try again tomorrow.`;
    throw new Refusal(429, 'too_many_wrong_codes', message);
  }
}

/** A row stays while its count of the day's wrong tries still matters. */
export async function clearExpiredCodes({ db, clock }: Context): Promise<void> {
  const now = clock.now().getTime();
  await db
    .delete(signInCodes)
    .where(and(lt(signInCodes.expiresAt, now), lt(signInCodes.dayStartedAt, now - DAY_MS)));
}
