export { TotalStationScreen as default } from '@/features/totalStation/TotalStationScreen';
