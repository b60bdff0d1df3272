export { ScanScreen as default } from '../src/features/roster/components/ScanScreen';
