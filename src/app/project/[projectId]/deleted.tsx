export { RecentlyDeletedScreen as default } from '@/features/updates/RecentlyDeletedScreen';
