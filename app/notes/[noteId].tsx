export { NoteScreen as default } from '@/features/exams/NoteScreen';
