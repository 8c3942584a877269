import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../lib/paths';

const COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** hermes-compiler has no binary for Linux on Arm. */
export const IS_COMPILER_AVAILABLE = process.platform === 'darwin' || process.arch === 'x64';

// The globals that the bundle reads and the compiler does not know. Before adding one, find the
// library that reads it, and check that a phone defines it or never runs that code.
const REVIEWED_GLOBALS = {
  definedByHermes: ['Intl', 'Promise', 'TextEncoder', 'WeakRef', 'atob', 'btoa'],
  definedByReactNative: [
    'AbortController',
    'AbortSignal',
    'Blob',
    'Element',
    'ErrorUtils',
    'Event',
    'EventTarget',
    'File',
    'FileReader',
    'FormData',
    'HTMLElement',
    'Headers',
    'Node',
    'Request',
    'Response',
    'WebSocket',
    'XMLHttpRequest',
    'cancelAnimationFrame',
    'cancelIdleCallback',
    'clearImmediate',
    'clearInterval',
    'clearTimeout',
    'fetch',
    'nativeFabricUIManager',
    'nativeRuntimeScheduler',
    'navigator',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'requestIdleCallback',
    'self',
    'setImmediate',
    'setInterval',
    'setTimeout',
  ],
  definedByExpo: [
    'DOMException',
    'ReadableStream',
    'TextDecoder',
    'TransformStream',
    'URL',
    'URLSearchParams',
    'WritableStream',
    'structuredClone',
  ],
  definedByLiveKit: [
    'CountQueuingStrategy',
    'MediaRecorder',
    'MediaStream',
    'MediaStreamTrack',
    'RTCErrorEvent',
    'RTCIceCandidate',
    'RTCPeerConnection',
    'RTCRtpReceiver',
    'RTCRtpSender',
    'RTCSessionDescription',
    'crypto',
  ],
  guardedOrNeverReached: [
    'AsyncIterator',
    'Atomics',
    'AudioContext',
    'Buffer',
    'CSS',
    'CompressionStream',
    'DebuggerInternal',
    'DecompressionStream',
    'ErrorEvent',
    'FileList',
    'FinalizationRegistry',
    'Float16Array',
    'HTMLAudioElement',
    'HTMLFormElement',
    'HTMLVideoElement',
    'Image',
    'IntersectionObserver',
    'Iterator',
    'MessageChannel',
    'MutationObserver',
    'REACT_NAVIGATION_DEVTOOLS',
    'RN$enableMicrotasksInReact',
    'RTCPeerConnectionIceErrorEvent',
    'RTCPeerConnectionIceEvent',
    'RTCRtpScriptTransform',
    'ResizeObserver',
    'ShadowRoot',
    'SharedArrayBuffer',
    'SuppressedError',
    'WorkerGlobalScope',
    '__REACT_DEVTOOLS_GLOBAL_HOOK__',
    'dispatchEvent',
    'document',
    'getComputedStyle',
    'hasHexBuiltin',
    'jest',
    'location',
    'reportError',
  ],
};

/** Compiles the bundle to bytecode, and fails if it reads a global that nobody has reviewed. */
export async function checkBytecode(bundlePath: string): Promise<void> {
  // The compiler does not report a global whose first use is `typeof`, so the copy has none.
  const source = await readFile(bundlePath, 'utf8');
  const copyPath = `${bundlePath}.checked.js`;
  await writeFile(copyPath, source.replace(/(?<![\w$])typeof /g, 'void '));
  const args = ['-O0', '-emit-binary', '-Wundefined-variable', '-max-diagnostic-width=80'];
  const { stderr } = await promisify(execFile)(
    COMPILER_PATH,
    [...args, `-out=${copyPath}.hbc`, copyPath],
    { maxBuffer: Infinity },
  );
  const reviewedNames = Object.values(REVIEWED_GLOBALS).flat();
  const undeclaredNames = stderr.match(/(?<=the variable ")[^"]+/g) ?? [];
  assert(undeclaredNames.length > 0, 'The warnings of hermesc have a new format');
  assert.deepEqual(
    undeclaredNames.filter((name) => !reviewedNames.includes(name)),
    [],
  );
}
