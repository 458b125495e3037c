export { ImportedLayersScreen as default } from '@/features/datasets/ImportedLayersScreen';
