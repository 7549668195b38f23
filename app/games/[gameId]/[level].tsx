export { LevelScreen as default } from '@/features/games/LevelScreen';
