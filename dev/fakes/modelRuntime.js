import { loadAndCompile, loadLiteRt } from '@litertjs/core';
import { Asset } from 'expo-asset';
import once from 'lodash/once';
import { adaptLiteRtModel } from './liteRtModel';

// metro.config.js copies this script and its WebAssembly module into public/.
const startLiteRt = once(() => loadLiteRt('/litert_wasm_compat_internal.js'));

/** Runs the phone's own model files with LiteRT.js. */
export const modelRuntime = {
  loadModel: async (assetModule) => {
    await startLiteRt();
    const { uri } = Asset.fromModule(assetModule);
    return adaptLiteRtModel(await loadAndCompile(uri, { accelerator: 'wasm' }));
  },
};
