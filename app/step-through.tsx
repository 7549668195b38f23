export { StepThroughScreen as default } from '@/features/debugger/StepThroughScreen';
