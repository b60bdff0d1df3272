export { EventScreen as default } from '../../../../../src/features/schedule/components/EventScreen';
