import type { IconName } from '../../../components/ui';

export interface TeamSection {
  /** Below `/teams/[teamId]/`. */
  path: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  /** The detail screens that belong to it. */
  details: string[];
}

export const SECTIONS: TeamSection[] = [
  {
    path: '',
    label: 'Schedule',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
    details: ['events', 'excuses'],
  },
  {
    path: 'roster',
    label: 'Roster',
    icon: 'people-outline',
    activeIcon: 'people',
    details: ['members'],
  },
  {
    path: 'settings',
    label: 'Settings',
    icon: 'settings-outline',
    activeIcon: 'settings',
    details: [],
  },
];

export function isSection(routeName: string): boolean {
  return routeName === 'index' || SECTIONS.some((section) => section.path === routeName);
}
