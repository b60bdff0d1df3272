import { z } from 'zod';
import { NOTICE_KINDS } from '../constants/vocabulary';
import type { CallTable } from './call';
import { idField } from './fields';

export const noticeSchema = z.object({
  id: idField,
  kind: z.enum(NOTICE_KINDS),
  teamId: idField.nullable(),
  eventId: idField.nullable(),
  profileId: idField.nullable(),
  title: z.string(),
  body: z.string(),
  createdAt: z.string(),
  /** Null where there is nothing to answer. */
  replyToken: z.string().nullable(),
  /** It is wanted as a notification, and is not out of date. */
  raise: z.boolean(),
});

export const upcomingReminderSchema = z.object({
  teamId: idField,
  eventId: idField,
  profileId: idField,
  dueAt: z.string(),
  title: z.string(),
  body: z.string(),
  replyToken: z.string(),
});

export const noticeCalls = {
  listNotices: {
    method: 'get',
    path: '/me/notices',
    summary: 'My notices, newest first',
    access: 'user',
    output: z.array(noticeSchema),
  },
  listReminders: {
    method: 'get',
    path: '/me/reminders',
    summary: 'My reminders that fall due within 24 hours, for a phone to arm',
    access: 'user',
    output: z.array(upcomingReminderSchema),
  },
} as const satisfies CallTable;
