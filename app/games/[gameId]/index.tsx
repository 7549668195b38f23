export { LevelGridScreen as default } from '@/features/games/LevelGridScreen';
