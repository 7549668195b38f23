export { HubScreen as default } from '@/features/exams/HubScreen';
