import {
  ANSWER_LABELS,
  ANSWERS,
  givesUpAwaitedPlace,
  replyLabel,
  type Answer,
  type LinkedEvent,
  type Reply,
} from '@turnout/shared';
import { ANSWER_TONES, escapeHtml } from './html';
import { whenAndWhere } from './noticeText';
import { framePage } from './replyPageFrame';

export interface ReplyLink {
  token: string;
  userId: string;
  event: LinkedEvent;
  reply: Reply;
  /** Why it takes no reply now, if so. */
  closed: string | null;
}

export interface PageState {
  /** An answer that was tapped and is not saved yet. */
  tapped?: Answer;
  isRemembered?: boolean;
  /** What was typed, in place of the stored note. */
  note?: string;
  problem?: string;
}

/** The answer leaves the address first, so that Reload, Back and a restored tab never submit. */
export const SUBMIT_SCRIPT = `
const isTap = performance.getEntriesByType('navigation')[0]?.type === 'navigate';
history.replaceState(null, '', location.pathname);
function submitOnceVisible() {
  if (document.visibilityState === 'visible' && !document.prerendering) document.forms[0].submit();
  else document.addEventListener('visibilitychange', submitOnceVisible, { once: true });
}
if (isTap) submitOnceVisible();`;

const SIGNS: Record<Answer, string> = { going: '✓', maybe: '?', not_going: '✕' };
const RESULTS: Record<Answer, string> = {
  going: 'is going',
  maybe: 'might go',
  not_going: 'is not going',
};

const fill = (answer: Answer): string => `style="background:var(--${ANSWER_TONES[answer]})"`;
const mark = (answer: Answer): string =>
  `<span class="mark" aria-hidden="true" ${fill(answer)}>${SIGNS[answer]}</span>`;
const heading = (title: string, lead: string): string =>
  `<h1>${escapeHtml(title)}</h1><p class="muted">${escapeHtml(lead)}</p>`;
const form = ({ token }: ReplyLink, fields: string): string =>
  `<form method="post" action="/r/${escapeHtml(token)}">${fields}</form>`;
const noteField = (note: string): string =>
  `<label for="note" class="muted">Add a note</label><textarea id="note" name="note" rows="2" maxlength="200">${escapeHtml(note)}</textarea>`;

function eventCard({ event }: ReplyLink): string {
  const { start, meetAt, end, place, limit, goingCount, waitlistCount } = event;
  const times = { start: Date.parse(start), meetAt: Date.parse(meetAt), end: Date.parse(end) };
  const taken = limit === null ? `${goingCount} going` : `${goingCount} of ${limit} places taken`;
  return `<section><p class="muted">${escapeHtml(event.teamName)}</p><h2>${escapeHtml(event.title)}</h2>
<p>${escapeHtml(whenAndWhere({ ...times, place }, event.timeZone))}</p>
<p>${taken}${waitlistCount > 0 ? ` · ${waitlistCount} waiting` : ''}</p></section>`;
}

export const asksFirst = ({ event, reply }: ReplyLink, tapped: Answer): boolean =>
  reply.answer !== null &&
  givesUpAwaitedPlace({ ...reply, answer: reply.answer }, tapped, event.waitlistCount);

function question(link: ReplyLink, tapped: Answer, { note, isRemembered }: PageState): string {
  const { reply, token } = link;
  const givesUp = asksFirst(link, tapped);
  const lead = givesUp
    ? heading(`Give up ${reply.name}'s place?`, 'The next player on the waitlist gets it at once.')
    : heading(`Reply for ${reply.name}`, 'Press the button to save this answer.');
  const fields = `<input type="hidden" name="answer" value="${tapped}">
${givesUp ? '<input type="hidden" name="giveUp" value="yes">' : ''}
<button class="large" ${fill(tapped)}>${ANSWER_LABELS[tapped]}</button>
${noteField(note ?? reply.note)}
<a href="/r/${escapeHtml(token)}">${givesUp ? 'Keep the place' : 'Choose another answer'}</a>`;
  const script = isRemembered && !givesUp ? `<script>${SUBMIT_SCRIPT}</script>` : '';
  return lead + eventCard(link) + form(link, fields) + script;
}

function result({ reply }: ReplyLink): string {
  const { name, answer, waitlistPos } = reply;
  if (answer === null) return heading(`Reply for ${name}`, 'No reply yet.');
  if (waitlistPos !== null) {
    return heading(`${name}: ${replyLabel(reply)}`, "Saved. We'll tell you when a place opens.");
  }
  return mark(answer) + heading(`${name} ${RESULTS[answer]}`, 'Saved. Your team can see it.');
}

function standing(link: ReplyLink, { note, problem }: PageState): string {
  const { reply } = link;
  const buttons = ANSWERS.map(
    (answer) =>
      `<button name="answer" value="${answer}" aria-pressed="${answer === reply.answer}">${mark(answer)}${ANSWER_LABELS[answer]}</button>`,
  );
  const fields = `${reply.answer ? `<h2>Change ${escapeHtml(reply.name)}'s reply</h2>` : ''}
<div class="answers">${buttons.join('')}</div>
${noteField(note ?? reply.note)}
${reply.answer ? `<button name="answer" value="${reply.answer}">Save note</button>` : ''}`;
  const lead = problem
    ? `${heading('Not saved', `${reply.name}: ${replyLabel(reply)}`)}<p class="problem" role="alert">${escapeHtml(problem)}</p>`
    : result(link);
  return lead + eventCard(link) + form(link, fields);
}

export function replyPage(link: ReplyLink, state: PageState): string {
  const { closed, event, reply } = link;
  if (closed) {
    return framePage(
      closed,
      heading(closed, `${reply.name}: ${replyLabel(reply)}`) + eventCard(link),
    );
  }
  return framePage(
    event.title,
    state.tapped ? question(link, state.tapped, state) : standing(link, state),
  );
}

export function deadLinkPage(): string {
  const title = 'This link does not work';
  const lead =
    'It may be incomplete, or you are no longer in the team. Try the newest email, or ask your organizer.';
  return framePage(title, heading(title, lead));
}
