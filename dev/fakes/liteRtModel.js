import { Tensor } from '@litertjs/core';

/** Gives a compiled LiteRT.js model the interface of a `modelRuntime` model. */
export const adaptLiteRtModel = (model) => ({
  run: async (values) => {
    const input = new Tensor(values, [...model.getInputDetails()[0].shape]);
    const outputs = await model.run([input]);
    const results = outputs.map((tensor) => tensor.toTypedArray());
    [input, ...outputs].forEach((tensor) => tensor.delete());
    return results;
  },
});
