export { JobCheckScreen as default } from '@/features/jobCheck/JobCheckScreen';
