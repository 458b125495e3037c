export { ProjectLayout as default } from '@/features/projects/ProjectLayout';
