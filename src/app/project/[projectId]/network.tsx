export { NetworkScreen as default } from '@/features/network/NetworkScreen';
