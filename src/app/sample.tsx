export { SampleScreen as default } from '@/features/sample/SampleScreen';
