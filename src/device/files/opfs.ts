import type { WriteRequest, WriteResult } from './opfs-worker';

export type GrowingFile = {
  /** Resolves once the chunk would survive a kill. */
  append(chunk: Blob): Promise<void>;
  close(): Promise<void>;
};

const unclosed = new Map<string, Promise<void>>();
const answers = new Map<number, (result: WriteResult) => void>();
let writer: Worker | undefined;
let lastId = 0;

function startWriter(): Worker {
  const worker = new Worker(new URL('./opfs-worker', window.location.href));
  worker.onmessage = ({ data }: MessageEvent<WriteResult>) => answers.get(data.id)?.(data);
  worker.onerror = () => {
    writer = undefined;
    for (const [id, answer] of answers) answer({ id, error: 'the file writer did not start' });
  };
  return worker;
}

function ask(request: WriteRequest): Promise<void> {
  const id = ++lastId;
  return new Promise((resolve, reject) => {
    answers.set(id, ({ error }) => {
      answers.delete(id);
      if (error) reject(new Error(error));
      else resolve();
    });
    (writer ??= startWriter()).postMessage({ id, request });
  });
}

/** Each step of a page's own write waits for its thread, which on a busy page adds up to seconds. */
export function writeFile(path: string, content: Uint8Array | string): Promise<void> {
  return ask({ path, content });
}

/** A page's own writes land only when the file is closed; a worker's land at once. */
export function growFile(path: string): GrowingFile {
  let onClosed: () => void;
  unclosed.set(path, new Promise((resolve) => (onClosed = resolve)));
  return {
    append: (chunk) => ask({ path, chunk }),
    async close() {
      try {
        await ask({ path, chunk: null });
      } finally {
        unclosed.delete(path);
        onClosed();
      }
    },
  };
}

export async function whenClosed(path: string): Promise<void> {
  await unclosed.get(path);
}
