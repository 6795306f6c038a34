import { FilterMode, MipmapMode, Skia, TileMode } from '@shopify/react-native-skia';
import memoize from 'lodash/memoize';
import { getBounds, runWithDisposal } from './images';

const compileShader = memoize((source) => Skia.RuntimeEffect.Make(source));

/** Fills the bounds of `photo` with the SkSL `source`, whose only child shader is `photo`. */
export const drawShader = (canvas, photo, { source, uniforms, filterMode = FilterMode.Linear }) =>
  runWithDisposal((track) => {
    const photoShader = track(
      photo.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, MipmapMode.None),
    );
    const paint = track(Skia.Paint());
    paint.setAntiAlias(false);
    paint.setShader(track(compileShader(source).makeShaderWithChildren(uniforms, [photoShader])));
    canvas.drawRect(getBounds(photo), paint);
  });
