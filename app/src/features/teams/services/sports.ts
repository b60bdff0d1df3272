import { SPORTS } from '@turnout/shared';

export const sportOptions = Object.entries(SPORTS).map(([value, { label }]) => ({ value, label }));
