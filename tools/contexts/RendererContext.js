import { createContext, useContext } from 'react';

export const RendererContext = createContext(null);

/**
 * Returns `renderDesign({design, event, photoUris, format, width})`, which resolves to the URI of
 * a temporary file. `format` is "jpg" (the default) or "png"; `width` defaults to the design's.
 */
export const useRenderDesign = () => useContext(RendererContext);
