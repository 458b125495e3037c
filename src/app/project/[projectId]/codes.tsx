export { CodesScreen as default } from '@/features/codes/library/CodesScreen';
