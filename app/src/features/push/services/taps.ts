import { ANSWER_LABELS } from '@turnout/shared';
import { create } from 'zustand';
import { inTurn } from '../../../lib/inTurn';
import { checkNetwork } from '../../../lib/network';
import { pushGateway } from '../../../lib/pushGateway';
import type { PushTap } from '../../../lib/pushGateway.types';
import { stored } from '../../../lib/storage';
import { reportIfUnexpected } from '../../../stores/plugins';
import { enqueue } from '../../../stores/queue';
import { restoreSession } from '../../../stores/session';
import { tellIfClosed } from './outcomes';

const REMEMBERED_TAPS = 50;

/** The screen that a tap asked for, until the router is there to open it. */
export const useTappedPath = create<{ path: string | null }>(() => ({ path: null }));

// One press can reach the task, the listener and the next launch.
const handledKeys = stored<string[]>('turnout.push.taps', []);
const handling = new Map<string, Promise<void>>();

async function reply({ key, button, payload }: PushTap): Promise<void> {
  if (!button || !payload.replyToken || (await handledKeys.read()).includes(key)) return;
  await restoreSession();
  await checkNetwork();
  const token = payload.replyToken;
  const label = `${ANSWER_LABELS[button]} for “${payload.title}”`;

  async function onStored(): Promise<void> {
    await inTurn('taps', async () =>
      handledKeys.write([...(await handledKeys.read()), key].slice(-REMEMBERED_TAPS)),
    );
    // Android leaves a notification in place after one of its buttons.
    await pushGateway.withdraw([payload.id]);
  }

  const { status } = await enqueue(
    'replyByLink',
    { params: { token }, body: { answer: button, channel: 'notification' } },
    { label, onStored },
  );
  if (status === 'waiting') await tellIfClosed(token, 'Will send when online', label);
}

export function handleTap(tap: PushTap): Promise<void> {
  if (tap.opensApp) useTappedPath.setState({ path: tap.payload.path });
  // A repeat waits for the first, since Android may stop the app as soon as its task returns.
  const work = handling.get(tap.key) ?? reply(tap).catch(reportIfUnexpected);
  handling.set(tap.key, work);
  return work;
}
