export { ProgramsScreen as default } from '@/features/editor/ProgramsScreen';
