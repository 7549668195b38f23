export { PaperScreen as default } from '@/features/exams/PaperScreen';
