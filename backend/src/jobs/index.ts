import { deliverNotices } from '../services/delivery.service';
import { storeReminders } from '../services/reminders.service';
import { clearExpiredJob } from './clearExpired.job';
import type { Job } from './job';

/** In the order in which one job's output is the next one's input. */
export const jobs: Job[] = [
  { name: 'store reminders and nudges', everyMs: 1000, run: storeReminders },
  { name: 'deliver notices', everyMs: 500, run: deliverNotices },
  clearExpiredJob,
];
