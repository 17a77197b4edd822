import { loadLiteRt } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';

import { compileSignModels } from '@/device/signs/sign-litert';
import type { RunModelAsync } from '@/device/signs/sign-pipeline';
import type { SignModelName } from '@/device/signs/sign-tensors';

import { ROOT } from '../lib/paths';

/** What LiteRT says on each start in Node, which has neither an NPU nor WebGPU. */
const ROUTINE_LOG = /^(INFO:|WARNING: \[npu_registry|Failed to create default WebGPU device)/;

export function modelPath(name: SignModelName): string {
  return resolve(ROOT, `assets/models/sign-${name}.tflite`);
}

/** LiteRT.js expects a web worker, whose `importScripts` leaves a global `ModuleFactory`. */
function importScripts(path: string): void {
  const evaluate = new Function(
    'require',
    '__dirname',
    `${readFileSync(path, 'utf8')}\nreturn ModuleFactory;`,
  );
  Object.assign(globalThis, { ModuleFactory: evaluate(createRequire(path), dirname(path)) });
}

async function startLiteRt(): Promise<void> {
  const { warn } = console;
  const warnUnlessRoutine = (...parts: unknown[]) => {
    if (!ROUTINE_LOG.test(String(parts[0]))) warn(...parts);
  };
  Object.assign(globalThis, {
    self: globalThis,
    importScripts,
    Module: { print: warnUnlessRoutine, printErr: warnUnlessRoutine },
  });
  console.warn = warnUnlessRoutine;
  try {
    await loadLiteRt(resolve(ROOT, 'node_modules/@litertjs/core/wasm'));
  } finally {
    console.warn = warn;
  }
}

let loading: Promise<RunModelAsync> | undefined;

/** The bundled models, running in Node. LiteRT starts once in a process. */
export function loadSignModels(): Promise<RunModelAsync> {
  const bytes = (name: SignModelName) => new Uint8Array(readFileSync(modelPath(name)));
  loading ??= startLiteRt().then(() => compileSignModels(bytes));
  return loading;
}
