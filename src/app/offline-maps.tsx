export { OfflineMapsScreen as default } from '@/features/map/offline/OfflineMapsScreen';
