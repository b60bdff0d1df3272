import { palette } from '@turnout/shared';
import { noticeText, type NoticeSubject } from './noticeText';

interface NoticeMail {
  to: string;
  subject: string;
  messageId: string;
  headers: Record<string, string>;
  text: string;
  html: string;
}

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const escapeHtml = (text: string): string =>
  text.replace(/[&<>"]/g, (sign) => ENTITIES[sign] ?? '');

export function noticeMail(
  notice: NoticeSubject & { id: string; email: string },
  publicUrl: string,
): NoticeMail {
  const { event, team } = notice;
  const { title, lines } = noticeText(notice);
  const link = `${publicUrl}/teams/${event.teamId}/events/${event.id}`;
  const action = notice.kind === 'cancellation' ? 'Open the event' : 'Open the event to reply';
  const footer = `Times are in the team's time zone, ${team.timeZone}.`;
  const colors = palette.light;
  return {
    to: notice.email,
    subject: title,
    // The same over retries, so that a mail program can drop a copy.
    messageId: `<${notice.id}@${new URL(publicUrl).hostname}>`,
    headers: { 'Auto-Submitted': 'auto-generated' },
    text: [title, lines.join('\n'), `${action}: ${link}`, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(title)}</title></head>
<body style="margin:0;background:${colors.page};color:${colors.text};font:16px/1.5 system-ui,sans-serif">
<div style="max-width:480px;margin:0 auto;padding:24px;overflow-wrap:anywhere">
<h1 style="margin:0 0 16px;font-size:22px;color:${colors.brand}">${escapeHtml(title)}</h1>
${lines.map((line) => `<p style="margin:0 0 8px">${escapeHtml(line)}</p>`).join('\n')}
<p style="margin:24px 0"><a href="${escapeHtml(link)}" style="display:inline-block;padding:12px 24px;border-radius:12px;background:${colors.brand};color:${colors.onSolid};font-weight:600;text-decoration:none">${action}</a></p>
<p style="font-size:13px;color:${colors.muted}">${escapeHtml(footer)}</p>
</div>
</body>
</html>`,
  };
}
