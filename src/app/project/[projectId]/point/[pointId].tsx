export { PointMapScreen as default } from '@/features/mapTab/PointMapScreen';
