export { AnimationScreen as default } from '@/features/animations/AnimationScreen';
