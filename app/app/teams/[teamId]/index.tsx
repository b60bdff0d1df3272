export { ScheduleScreen as default } from '../../../src/features/schedule/components/ScheduleScreen';
