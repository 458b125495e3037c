export { ProjectSettingsScreen as default } from '@/features/settings/ProjectSettingsScreen';
