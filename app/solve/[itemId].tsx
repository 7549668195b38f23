export { SolveScreen as default } from '@/features/editor/SolveScreen';
