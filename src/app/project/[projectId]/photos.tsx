export { PhotosScreen as default } from '@/features/photoLibrary/PhotosScreen';
