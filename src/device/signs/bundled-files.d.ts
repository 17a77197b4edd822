/** Metro gives a bundled file as a number on phones, and as its address in the browser. */
declare module '*.tflite' {
  const file: number | string;
  export default file;
}

declare module '*.wasm' {
  const file: number | string;
  export default file;
}

declare module '@litertjs/core/wasm/litert_wasm_compat_internal.js' {
  const moduleFactory: unknown;
  export default moduleFactory;
}
