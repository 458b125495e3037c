export { CoordinateSystemScreen as default } from '@/features/georeference/system/CoordinateSystemScreen';
