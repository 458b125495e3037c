export { MergeScreen as default } from '@/features/backup/merge/MergeScreen';
