import { loadAndCompile, Tensor } from '@litertjs/core';

import type { RunModelAsync } from './sign-pipeline';
import { forEachModel, SIGN_TENSORS, type SignModelName } from './sign-tensors';

type ModelSource = string | Uint8Array;

async function compile(name: SignModelName, source: ModelSource) {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  return async (input: ArrayBuffer): Promise<ArrayBuffer[]> => {
    // Tensors live in wasm memory, which no garbage collector frees.
    const tensor = new Tensor(new Uint8Array(input), SIGN_TENSORS[name].input);
    const outputs = await model.run([tensor]).finally(() => tensor.delete());
    return outputs.map((output) => {
      const { buffer } = output.toTypedArray().slice();
      output.delete();
      return buffer;
    });
  };
}

/** Compiles the models from their URLs or bytes, for the browser and Node, after `loadLiteRt`. */
export async function compileSignModels(
  sourceOf: (name: SignModelName) => ModelSource,
): Promise<RunModelAsync> {
  const models = await forEachModel((name) => compile(name, sourceOf(name)));
  return (name, input) => models[name](input);
}
