export { AlgorithmPathScreen as default } from '@/features/lessons/AlgorithmPathScreen';
