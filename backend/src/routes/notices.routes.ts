import type { noticeCalls } from '@turnout/shared';
import { listNotices, listReminders } from '../services/notices.service';
import type { Handlers } from './handler';

export const noticeHandlers: Handlers<typeof noticeCalls> = {
  listNotices: (context, { userId }) => listNotices(context, userId),
  listReminders: (context, { userId }) => listReminders(context, userId),
};
