// react-native-worklets and VisionCamera's provider for it. A worklet runs from
// the source that Babel made of it, and reaches only what it captured.
import type { RuntimeThreadProvider } from 'react-native-vision-camera';
import type { Synchronizable } from 'react-native-worklets';

import { partOf } from './world';

type Call = (...args: unknown[]) => void;

interface Compiled {
  __closure?: unknown;
  __initData?: { code: string };
}

const originals = new WeakMap<Call, Call>();
const shared = new WeakSet<object>([scheduleOnRN]);

// Under Jest some buffers are of another realm, which `instanceof` would miss.
const isBuffer = (value: unknown): value is ArrayBuffer =>
  Object.prototype.toString.call(value) === '[object ArrayBuffer]';

/** What a value becomes on crossing to another runtime. */
function copy<T>(value: T): T {
  if (Object(value) !== value || shared.has(value as object)) return value;
  if (typeof value === 'function') return copyFunction(value as Call) as T;
  if (isBuffer(value)) return value.slice(0) as T;
  if (Array.isArray(value)) return value.map(copy) as T;
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new Error('[Worklets] An instance of a class cannot be copied');
  }
  return Object.fromEntries(copy(Object.entries(value as object))) as T;
}

function copyFunction(original: Call & Compiled): Call {
  const { __initData, __closure } = original;
  if (__initData) {
    const compiled = new Function(`return ${__initData.code}`)();
    return compiled.bind({ __closure: copy(__closure) });
  }
  const remote = () => {
    throw new Error(`[Worklets] ${original.name} is not a worklet`);
  };
  originals.set(remote, original);
  return remote;
}

export function scheduleOnRN(remote: Call, ...args: unknown[]): void {
  const copies = copy(args);
  void Promise.resolve().then(() => originals.get(remote)?.(...copies));
}

export function createSynchronizable(value: number): Synchronizable<number> {
  const synchronizable = partOf<Synchronizable<number>>({
    getBlocking: () => value,
    setBlocking: next => void (value = next as number),
  });
  shared.add(synchronizable);
  return synchronizable;
}

/** What worklets have thrown, which the library would only log. */
export const logged: unknown[] = [];

function onItsThread<Item>(worklet?: (item: Item) => void) {
  const compiled = copy(worklet);
  return (item: Item) => {
    try {
      compiled?.(item);
    } catch (error) {
      logged.push(error);
    }
    return true;
  };
}

export const provider = partOf<RuntimeThreadProvider>({
  createRuntimeForThread: () => ({
    setOnFrameCallback: (output, worklet) =>
      output.setOnFrameCallback(onItsThread(worklet)),
    setOnDepthFrameCallback: (output, worklet) =>
      output.setOnDepthFrameCallback(onItsThread(worklet)),
  }),
});
