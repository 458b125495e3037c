export { AsStakedScreen as default } from '@/features/stakeout/AsStakedScreen';
