export { AttemptScreen as default } from '@/features/exams/AttemptScreen';
