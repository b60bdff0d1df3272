import { ANSWER_LABELS, type Answer } from '../constants/vocabulary';

export function ordinal(position: number): string {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  return `${position}${isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][position % 10] ?? 'th')}`;
}

/** "Going", "Waitlist, 2nd", "Not going (excused)" or "No reply". */
export function replyLabel(reply: {
  answer: Answer | null;
  waitlistPos: number | null;
  excused?: boolean;
}): string {
  if (reply.answer === null) return 'No reply';
  if (reply.waitlistPos !== null) return `Waitlist, ${ordinal(reply.waitlistPos)}`;
  return reply.excused ? 'Not going (excused)' : ANSWER_LABELS[reply.answer];
}
