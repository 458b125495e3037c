export { TraverseScreen as default } from '@/features/totalStation/TraverseScreen';
