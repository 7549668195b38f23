/** Evaluates a phone bundle the way react-native-worklets does in a worker runtime. */
import { createContext, runInContext } from 'node:vm';

import type { RunnerJob } from '../../src/services/runnerJob';

/** The value of `RuntimeKind.Worker`. */
const WORKER_RUNTIME_KIND = 3;

type ModuleFactory = (...args: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, moduleId: number, ...rest: unknown[]) => void;

export type RunnerWorklet = (job: RunnerJob, cancelFlag: { getBlocking(): boolean }) => string;

/** Minification keeps property names, and only the code runner's worklet has all of these. */
function isRunnerWorklet(factory: ModuleFactory): boolean {
  const source = factory.toString();
  return ['__workletHash', 'getBlocking', 'executeJob'].every(name => source.includes(name));
}

/** Returns the code runner's worklet, loaded in a context that has no React Native globals. */
export function loadRunnerWorklet(bundleSource: string): RunnerWorklet {
  const workletIds: number[] = [];
  let defineModule: DefineModule | undefined;
  let requireModule: ((moduleId: number) => { default: RunnerWorklet }) | undefined;

  const context = createContext({
    __RUNTIME_KIND: WORKER_RUNTIME_KIND,
    // The bundle ends by requiring its entry points, which would start the app.
    get __r() {
      return () => {};
    },
    set __r(value: unknown) {
      requireModule = value as typeof requireModule;
    },
    get __d() {
      return defineModule;
    },
    set __d(metroDefine) {
      defineModule = (factory, moduleId, ...rest) => {
        if (isRunnerWorklet(factory)) workletIds.push(moduleId);
        metroDefine?.(factory, moduleId, ...rest);
      };
    },
  });
  runInContext(bundleSource, context);

  if (!requireModule) throw new Error('The bundle did not define __r, its require function');
  if (workletIds.length !== 1) {
    throw new Error(`Expected one code runner worklet in the bundle, found ${workletIds.length}`);
  }
  return requireModule(workletIds[0]).default;
}
