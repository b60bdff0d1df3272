import type { Answer } from '@turnout/shared';

export interface PushPayload {
  /** A notification replaces one with the same id. */
  id: string;
  title: string;
  body: string;
  teamId: string | null;
  /** The screen that a tap opens. */
  path: string;
  /** Adds the three reply buttons. */
  replyToken?: string | null;
  /** Arms it for this time, in milliseconds, and doesn't raise it now. */
  at?: number;
}

export interface PushTap {
  /** The same for every delivery of one press. */
  key: string;
  button: Answer | null;
  opensApp: boolean;
  payload: PushPayload;
}

export type PushPermission = 'granted' | 'askable' | 'refused';

/** The seam for a push vendor. The shipped version raises notifications on the device itself. */
export interface PushGateway {
  /** Readies the device for the holder of `token`, or with null takes everything of ours off it. */
  register: (token: string | null) => Promise<void>;
  /** Raises a notification about these profiles. */
  send: (profileIds: string[], payload: PushPayload) => Promise<void>;
  /** Call it while the bundle loads. The same press may arrive more than once. */
  onTap: (handler: (tap: PushTap) => Promise<void>) => void;
  /** What is in the notification list now, and what waits for its time. */
  list: () => Promise<{ shown: PushPayload[]; armed: PushPayload[] }>;
  withdraw: (ids: string[]) => Promise<void>;
  permission: (options?: { ask: boolean }) => Promise<PushPermission>;
}
