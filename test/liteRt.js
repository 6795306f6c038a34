import { readFileSync } from 'node:fs';
import { loadAndCompile, loadLiteRt } from '@litertjs/core';
import once from 'lodash/once';
import { adaptLiteRtModel } from '../dev/fakes/liteRtModel';

const MODEL_PATH = `${__dirname}/../assets/models/face_detection_full_range.tflite`;

// LiteRT.js loads its WebAssembly module through the globals of a web worker.
const startLiteRt = () => {
  global.self = global;
  // At start-up it logs to stderr, and warns that Node has no WebGPU.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  global.Module = { printErr: () => {} };
  global.importScripts = (path) => {
    global.ModuleFactory = require(path);
  };
  return loadLiteRt(require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js'));
};

/** A `modelRuntime` that runs the real face model in Node. */
export const liteRtRuntime = {
  loadModel: once(async () => {
    await startLiteRt();
    const bytes = new Uint8Array(readFileSync(MODEL_PATH));
    return adaptLiteRtModel(await loadAndCompile(bytes, { accelerator: 'wasm' }));
  }),
};
