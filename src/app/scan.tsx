export { ScanScreen as default } from '@/features/connection/ScanScreen';
