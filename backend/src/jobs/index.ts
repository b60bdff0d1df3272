import type { Job } from './job';

/** In the order in which one job's output is the next one's input. */
export const jobs: Job[] = [];
