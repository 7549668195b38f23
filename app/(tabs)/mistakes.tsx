export { MistakeBookScreen as default } from '@/features/mistakes/MistakeBookScreen';
