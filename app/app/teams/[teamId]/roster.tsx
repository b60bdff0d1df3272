export { RosterScreen as default } from '../../../src/features/roster/components/RosterScreen';
