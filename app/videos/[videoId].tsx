export { VideoPlayerScreen as default } from '@/features/videos/VideoPlayerScreen';
