export { CourseScreen as default } from '@/features/lessons/CourseScreen';
