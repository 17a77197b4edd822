import { loadAndCompile, Tensor } from '@litertjs/core';

import type { AsyncSignModels } from './sign-pipeline';
import { SIGN_TENSORS, type SignModelName } from './sign-tensors';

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

/** Compiles both models from their URLs or bytes, for the browser and Node, after `loadLiteRt`. */
export async function compileSignModels(
  sources: Record<SignModelName, ModelSource>,
): Promise<AsyncSignModels> {
  return {
    finder: await compile('finder', sources.finder),
    reader: await compile('reader', sources.reader),
  };
}
