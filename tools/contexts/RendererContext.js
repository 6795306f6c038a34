import { createContext, useContext } from 'react';

export const RendererContext = createContext(null);

/**
 * Returns `renderDesign({design, event, photoUris, format, width})`, which resolves to the URI of
 * a temporary file. `format` is "jpg" (the default) or "png"; `width` defaults to the design's.
 * With `isExport`, the render yields to guests' renders and fails if any image does not load.
 */
export const useRenderDesign = () => useContext(RendererContext);
