export { IdentifyGridScreen as default } from '@/features/georeference/identify/IdentifyGridScreen';
