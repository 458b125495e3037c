export { SetupScreen as default } from '@/features/totalStation/SetupScreen';
