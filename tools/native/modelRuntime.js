import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

export const modelRuntime = {
  /** Resolves to a model whose `run` maps a Float32Array to one for each output tensor. */
  loadModel: async (assetModule) => {
    // In an Android release a bundled asset is a resource name, and the loader needs a URL.
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    const model = await loadTensorflowModel({ url: localUri }, []);
    return {
      run: async (values) =>
        (await model.run([values.buffer])).map((buffer) => new Float32Array(buffer)),
    };
  },
};
