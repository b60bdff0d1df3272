import { replyLabel, wallClockMs, type NoticeFacts, type NoticeKind } from '@turnout/shared';

interface TimesAndPlace {
  start: number;
  meetAt: number;
  end: number;
  place: string;
}

export interface NoticeSubject extends NoticeFacts {
  details: { before?: TimesAndPlace; eventCount?: number };
  event: NoticeFacts['event'] &
    TimesAndPlace & { id: string; teamId: string; title: string; cancelReason: string };
  team: { name: string; timeZone: string };
}

export interface NoticeText {
  title: string;
  lines: string[];
}

const HEADINGS: Record<NoticeKind, string> = {
  invitation: 'Invitation',
  reminder: 'Reminder',
  nudge: 'Please reply',
  promotion: "You're in",
  demotion: 'Moved to the waitlist',
  reschedule: 'Rescheduled',
  cancellation: 'Canceled',
  restoration: 'Back on',
  substitutes_open: 'Open to substitutes',
  reply_changed: 'Reply changed',
  roll_missing: 'Attendance missing',
  announcement: 'Announcement',
  membership: 'Membership',
};

const dayFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat('en-US', { timeZone: 'UTC', timeStyle: 'short' });

const dayIn = (instant: number, zone: string): string =>
  dayFormat.format(wallClockMs(instant, zone));
const timeIn = (instant: number, zone: string): string =>
  timeFormat.format(wallClockMs(instant, zone));

export function whenAndWhere(event: TimesAndPlace, zone: string): string {
  const { start, meetAt, end, place } = event;
  const endDay = dayIn(end, zone) === dayIn(start, zone) ? '' : `${dayIn(end, zone)}, `;
  return [
    `${dayIn(start, zone)}, ${timeIn(start, zone)} – ${endDay}${timeIn(end, zone)}`,
    meetAt < start && `meet at ${timeIn(meetAt, zone)}`,
    place,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The one wording of a notice, so that the email and the notification say the same. */
export function noticeText({ kind, details, event, team, reply }: NoticeSubject): NoticeText {
  const { before, eventCount = 1 } = details;
  const isCancellation = kind === 'cancellation';
  const lines = [
    whenAndWhere(event, team.timeZone),
    before && `Was: ${whenAndWhere(before, team.timeZone)}`,
    eventCount > 1 && `This applies to ${eventCount} events of the series.`,
    isCancellation && event.cancelReason && `Reason: ${event.cancelReason}`,
    !isCancellation && reply && `Your reply: ${replyLabel(reply)}`,
    team.name,
  ];
  return {
    title: `${HEADINGS[kind]}: ${event.title}`,
    lines: lines.filter((line): line is string => Boolean(line)),
  };
}
