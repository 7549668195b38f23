export { GameListScreen as default } from '@/features/games/GameListScreen';
