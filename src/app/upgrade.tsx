export { UpgradeScreen as default } from '@/features/projects/UpgradeScreen';
