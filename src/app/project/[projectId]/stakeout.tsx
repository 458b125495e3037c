export { StakeoutScreen as default } from '@/features/stakeout/StakeoutScreen';
