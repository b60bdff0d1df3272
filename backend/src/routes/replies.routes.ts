import type { replyCalls } from '@turnout/shared';
import { listReplyHistory, replyByLink, saveReply } from '../services/replies.service';
import type { Handlers } from './handler';

export const replyHandlers: Handlers<typeof replyCalls> = {
  setReply: async (context, { actor, params, body }) =>
    (await saveReply(context, actor, { ...params, ...body, channel: 'app' })).reply,
  replyByLink: (context, { params, body }) => replyByLink(context, params.token, body),
  listReplyHistory: (context, { actor, params }) =>
    listReplyHistory(context, actor, params.eventId),
};
