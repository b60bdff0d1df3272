import { createHash, createHmac } from 'node:crypto';
import { answerField, DAY_MS, replyInputSchema } from '@turnout/shared';
import { Router, urlencoded, type Request, type Response } from 'express';
import type { Context } from '../services/context';
import { replyByLink } from '../services/replies.service';
import { readReplyLink } from '../services/replyLinks.service';
import { Refusal } from '../utils/errors';
import {
  asksFirst,
  deadLinkPage,
  replyPage,
  SUBMIT_SCRIPT,
  type PageState,
} from '../views/replyPage';

const SCRIPT_HASH = createHash('sha256').update(SUBMIT_SCRIPT).digest('base64');
const HEADERS = {
  'Content-Security-Policy': `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${SCRIPT_HASH}'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'no-store',
};
const formSchema = replyInputSchema.pick({ answer: true, note: true });

/** Mail scanners open every link and may run its scripts, so only a POST writes. */
export function createReplyPageRouter(context: Context): Router {
  /** One for each recipient, since a family may share a browser. */
  function cookieFor(userId: string): { name: string; value: string } {
    const signature = createHmac('sha256', context.secrets.replyBrowsers)
      .update(userId)
      .digest('hex');
    return { name: `reply_${signature.slice(0, 12)}`, value: signature.slice(12) };
  }

  async function show(request: Request<{ token: string }>, response: Response): Promise<void> {
    const link = await readReplyLink(context, request.params.token);
    if (!link) return void response.status(404).send(deadLinkPage());
    const { name, value } = cookieFor(link.userId);
    const isRemembered = request.headers.cookie?.split('; ').includes(`${name}=${value}`);
    const tapped = answerField.safeParse(request.query.answer).data;
    response.send(replyPage(link, { tapped, isRemembered }));
  }

  async function save(request: Request<{ token: string }>, response: Response): Promise<void> {
    const link = await readReplyLink(context, request.params.token);
    if (!link) return void response.status(404).send(deadLinkPage());
    const { token } = link;
    const fields = (request.body ?? {}) as Record<string, unknown>;
    const note = typeof fields.note === 'string' ? fields.note : undefined;
    const showAgain = (status: number, state: PageState): void =>
      void response.status(status).send(replyPage(link, { ...state, note }));

    const { data: input, error } = formSchema.safeParse(fields);
    if (error) {
      const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
      return showAgain(400, { problem: problems.join(' ') });
    }
    const givesUp = asksFirst(link, input.answer);
    if (givesUp && !fields.giveUp) return showAgain(409, { tapped: input.answer });
    try {
      await replyByLink(context, token, { ...input, channel: 'email' });
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      return showAgain(refusal.status, { problem: refusal.message });
    }
    const { name, value } = cookieFor(link.userId);
    const secure = context.settings.publicUrl.startsWith('https:');
    response
      .cookie(name, value, {
        path: '/r',
        httpOnly: true,
        sameSite: 'lax',
        secure,
        maxAge: 365 * DAY_MS,
      })
      .redirect(303, `/r/${token}`);
  }

  return Router()
    .use((_request, response, next) => {
      response.set(HEADERS);
      next();
    })
    .get('/:token', show)
    .post('/:token', urlencoded(), save);
}
