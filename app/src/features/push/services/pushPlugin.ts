import { pushGateway } from '../../../lib/pushGateway';
import { onSocketEvent } from '../../../lib/sockets';
import { reportIfUnexpected, type SessionPlugin } from '../../../stores/plugins';
import { confirmOutcome, reportRefusal } from './outcomes';
import { askOnceAfterReply } from './permission';
import { clearNotifications, dropTeamNotifications, syncNotifications } from './sync';
import { handleTap } from './taps';

const syncNow = (): void => void syncNotifications().catch(reportIfUnexpected);

export const pushPlugin: SessionPlugin = {
  onStart() {
    pushGateway.onTap(handleTap);
    onSocketEvent('notice:new', syncNow);
    onSocketEvent('event:changed', syncNow);
  },
  onCatchUp: syncNotifications,
  onTeamLost: dropTeamNotifications,
  onSignOut: clearNotifications,
  onQueueSent(item) {
    // A reply in the app also settles the notification that asked for it.
    if (item.call === 'setReply') askOnceAfterReply().then(syncNow, reportIfUnexpected);
    return confirmOutcome(item);
  },
  onQueueRefused: reportRefusal,
};
