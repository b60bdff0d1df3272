export { TeamListScreen as default } from '../src/features/teams/components/TeamListScreen';
