export { PointScreen as default } from '@/features/points/PointScreen';
