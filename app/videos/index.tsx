export { VideoListScreen as default } from '@/features/videos/VideoListScreen';
