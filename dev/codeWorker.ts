import { executeJob, type RunnerJob } from '@/services/runnerJob';

self.onmessage = ({ data }: MessageEvent<RunnerJob>) => self.postMessage(executeJob(data));
