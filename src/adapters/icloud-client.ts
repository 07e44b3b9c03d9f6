import { throwIfAborted } from '@/domain/batches';
import { CloudError } from '@/services/cloud-sync';

import type { ICloudStorage } from '../../modules/icloud-sync';

/** Longer than the native module's own timeouts, whose errors say more. */
export const NATIVE_CALL_TIMEOUT_MS = 30_000;

/**
 * Returns `storage` with calls that always settle. One that fails or hangs rejects with a
 * `CloudError`. Once `signal` aborts, pending calls reject and no further call starts.
 */
export function createICloudClient(storage: ICloudStorage, signal: AbortSignal): ICloudStorage {
  function callNative<T>(methodName: keyof ICloudStorage, startCall: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      throwIfAborted(signal);
      const call = startCall();
      const timer = setTimeout(() => {
        const message = `${methodName} did not settle within ${NATIVE_CALL_TIMEOUT_MS} ms`;
        rejectCall(new CloudError('unreachable', message));
      }, NATIVE_CALL_TIMEOUT_MS);

      function stopWaiting(): void {
        clearTimeout(timer);
        signal.removeEventListener('abort', handleAbort);
      }
      function resolveCall(result: T): void {
        stopWaiting();
        resolve(result);
      }
      function rejectCall(error: Error): void {
        stopWaiting();
        reject(error);
      }
      function handleAbort(): void {
        rejectCall(new Error(`signal was aborted during ${methodName}`));
      }

      signal.addEventListener('abort', handleAbort);
      call.then(resolveCall, (cause: unknown) =>
        rejectCall(new CloudError('unreachable', `${methodName} failed`, { cause })),
      );
    });
  }

  return {
    getAccountToken: () => callNative('getAccountToken', () => storage.getAccountToken()),
    getAccountHash: () => callNative('getAccountHash', () => storage.getAccountHash()),
    isCurrentAccount: (token) =>
      callNative('isCurrentAccount', () => storage.isCurrentAccount(token)),
    getDeviceId: () => callNative('getDeviceId', () => storage.getDeviceId()),
    listFiles: () => callNative('listFiles', () => storage.listFiles()),
    readFile: (name) => callNative('readFile', () => storage.readFile(name)),
    writeFile: (name, text) => callNative('writeFile', () => storage.writeFile(name, text)),
    deleteFile: (name) => callNative('deleteFile', () => storage.deleteFile(name)),
    getValues: () => callNative('getValues', () => storage.getValues()),
    setValue: (key, value) => callNative('setValue', () => storage.setValue(key, value)),
    removeValue: (key) => callNative('removeValue', () => storage.removeValue(key)),
  };
}
