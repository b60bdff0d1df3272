import type { EventStatus, NoticeKind } from '../constants/vocabulary';
import { holdsPlace, type Place } from './places';

export interface NoticeFacts {
  kind: NoticeKind;
  event: { status: EventStatus; start: number; end: number };
  reply: Pick<Place, 'answer' | 'waitlistPos'> | null;
}

export const asksForReply = (kind: NoticeKind): boolean =>
  kind === 'invitation' || kind === 'reminder' || kind === 'nudge';

/** Whether a notice is still true and of use. It is asked just before each send. */
export function isNoticeCurrent({ kind, event, reply }: NoticeFacts, now: number): boolean {
  if (now >= (asksForReply(kind) ? event.start : event.end)) return false;
  if (event.status === 'canceled') return kind === 'cancellation';
  switch (kind) {
    case 'cancellation':
      return false;
    case 'nudge':
      return reply === null;
    case 'promotion':
      return reply !== null && holdsPlace(reply);
    case 'demotion':
      return reply !== null && reply.waitlistPos !== null;
    default:
      return true;
  }
}
