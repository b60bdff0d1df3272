export { TeamDrawer as default } from '../../src/features/teams/components/TeamDrawer';
