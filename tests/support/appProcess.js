import { createStore } from '../../store/createStore';
import { watchDevice } from '../../store/lifecycle';

const INTERCEPTED_METHOD_NAMES = {
  api: ['getJson'],
  fileClient: ['streamRange'],
  files: [
    'appendBytes',
    'computeMd5',
    'deleteFile',
    'getFreeBytes',
    'getSize',
    'listSizes',
    'moveFile',
    'readText',
    'writeText',
  ],
  keyValueStore: ['setItem'],
};

/**
 * Runs the app's store without its screens. Each request and storage operation first awaits
 * `beforeOperation(methodName)`. After `terminate()` none of them starts or settles.
 */
export async function startAppProcess(services, beforeOperation) {
  let isTerminated = false;
  const processServices = { ...services };
  for (const [serviceName, methodNames] of Object.entries(INTERCEPTED_METHOD_NAMES)) {
    processServices[serviceName] = { ...services[serviceName] };
    for (const methodName of methodNames) {
      processServices[serviceName][methodName] = async (...methodArguments) => {
        if (!isTerminated) await beforeOperation?.(methodName);
        if (isTerminated) return new Promise(() => {});
        return services[serviceName][methodName](...methodArguments);
      };
    }
  }

  const { dispatch, getState, subscribe } = await createStore(processServices);
  const unsubscribe = dispatch(watchDevice());
  function terminate() {
    isTerminated = true;
    unsubscribe();
  }
  return { dispatch, getState, subscribe, terminate };
}
