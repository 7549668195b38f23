export { ReviewScreen as default } from '@/features/exams/ReviewScreen';
