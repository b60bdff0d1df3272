import { queryOptions } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { pushGateway } from '../../../lib/pushGateway';
import { queryClient } from '../../../lib/queryClient';
import { stored } from '../../../lib/storage';
import { syncNotifications } from './sync';

const wasAsked = stored('turnout.push.asked', false);

/** A query, so that it is read again on coming back from the system's settings. */
export const permissionQuery = queryOptions({
  queryKey: ['pushPermission'],
  queryFn: () => pushGateway.permission(),
  networkMode: 'always',
  meta: { persist: false },
});

export async function askForPermission(): Promise<void> {
  await wasAsked.write(true);
  queryClient.setQueryData(permissionQuery.queryKey, await pushGateway.permission({ ask: true }));
  await syncNotifications();
}

/** After someone's first reply, it is plain what notifications would be for. */
export async function askOnceAfterReply(): Promise<void> {
  if (AppState.currentState !== 'active' || (await wasAsked.read())) return;
  if ((await pushGateway.permission()) === 'askable') await askForPermission();
}
