import { toast } from '../utils/toast';
import type { PushGateway, PushTap } from './pushGateway.types';

let tapHandler: ((tap: PushTap) => Promise<void>) | undefined;

/** A browser's own notifications need its vendor's relay, so notices show in the page. */
export const pushGateway: PushGateway = {
  async register() {},
  async send(_profileIds, payload) {
    if (payload.at) return;
    const onPress = (): void =>
      void tapHandler?.({ key: payload.id, button: null, opensApp: true, payload });
    toast(payload.title, { detail: payload.body, action: { label: 'Open', onPress } });
  },
  onTap(handler) {
    tapHandler = handler;
  },
  list: async () => ({ shown: [], armed: [] }),
  async withdraw() {},
  permission: async () => 'granted',
};
