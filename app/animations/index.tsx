export { AnimationRoomScreen as default } from '@/features/animations/AnimationRoomScreen';
