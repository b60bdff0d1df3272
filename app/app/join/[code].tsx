export { JoinScreen as default } from '../../src/features/roster/components/JoinScreen';
