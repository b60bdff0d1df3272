import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { defineBackgroundRefresh, setBackgroundRefresh } from '../lib/backgroundRefresh';
import { setCrashReportUser } from '../lib/crashReports';
import { CREDENTIALS_KEY, loadCredentials, useCredentials } from '../lib/credentials';
import { watchNetwork } from '../lib/network';
import { clearCache, queryClient, refreshTeam, teamsQuery } from '../lib/queryClient';
import { keepSocketsFor, onSocketEvent, reconnectSockets } from '../lib/sockets';
import { onChangeInOtherTab } from '../lib/tabs';
import { catchUp, reconcileTeams } from './catchUp';
import { installPlugins, reportIfUnexpected, type SessionPlugin } from './plugins';
import { loadItems, QUEUE_PREFIX } from './queueItems';
import { deviceOwner, restoreSession, useSession } from './session';

async function followAccount(
  userId: string | undefined,
  formerId: string | undefined,
): Promise<void> {
  setCrashReportUser(userId);
  if (formerId) await clearCache();
  const hasExpired = !userId && (await deviceOwner.read()) !== null;
  useSession.setState({ hasExpired });
  // After a 401, replies from notifications still have to go out.
  await setBackgroundRefresh(userId !== undefined || hasExpired);
}

/** What must be in place as soon as the bundle loads, with or without a screen. */
export function prepareSession(plugins: SessionPlugin[]): void {
  installPlugins(plugins);
  defineBackgroundRefresh(() => restoreSession().then(catchUp));
  watchNetwork();
  onlineManager.subscribe((isOnline) => isOnline && void restoreSession().then(catchUp));
  onChangeInOtherTab(CREDENTIALS_KEY, () => void loadCredentials());
  onChangeInOtherTab(QUEUE_PREFIX, () => void loadItems());
  useCredentials.subscribe(({ current }, { current: former }) => {
    if (current?.user.id !== former?.user.id)
      followAccount(current?.user.id, former?.user.id).catch(reportIfUnexpected);
  });
}

const recheckAccess = (): Promise<unknown> =>
  queryClient.prefetchQuery({ ...teamsQuery, staleTime: 0 });

function connectTeams(): void {
  const teams = queryClient.getQueryData(teamsQuery.queryKey) ?? [];
  keepSocketsFor(
    teams.map((team) => team.id),
    recheckAccess,
  );
}

async function followTeams(): Promise<void> {
  connectTeams();
  const teams = queryClient.getQueryData(teamsQuery.queryKey);
  if (teams && (await reconcileTeams(teams))) await catchUp();
}

function resume(): void {
  reconnectSockets();
  void catchUp();
}

/** Keeps the device up to date while screens are showing. Returns the function that stops. */
export function stayLive(): () => void {
  const appState = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const stops = [
    () => appState.remove(),
    onlineManager.subscribe((isOnline) => isOnline && reconnectSockets()),
    onSocketEvent('connect', () => void catchUp()),
    onSocketEvent('team:changed', ({ teamId }) => void refreshTeam(teamId)),
    onSocketEvent('team:left', () => void recheckAccess()),
    queryClient.getQueryCache().subscribe((event) => {
      const isLoaded = event.type === 'updated' && event.action.type === 'success';
      if (isLoaded && event.query.queryKey[0] === teamsQuery.queryKey[0])
        followTeams().catch(reportIfUnexpected);
    }),
    () => keepSocketsFor([], recheckAccess),
  ];
  connectTeams();
  void catchUp();
  return () => stops.forEach((stop) => stop());
}
