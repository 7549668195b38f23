export { TryScreen as default } from '@/features/editor/TryScreen';
