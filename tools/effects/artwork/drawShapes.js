import {
  BlendMode,
  BlurStyle,
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';
import memoize from 'lodash/memoize';
import { recordPicture, runWithDisposal } from '../images';

const ARTWORK_BOUNDS = { x: -2000, y: -2000, width: 4000, height: 4000 };

const createGradient = (gradient, { x, y, width, height }) => {
  const {
    colors,
    from = [0, 0],
    to = [0, 1],
    center,
    radius,
  } = Array.isArray(gradient) ? { colors: gradient } : gradient;
  const getPoint = ([column, row]) => ({ x: x + column * width, y: y + row * height });
  const stops = [colors.map((color) => Skia.Color(color)), null, TileMode.Clamp];
  return center
    ? Skia.Shader.MakeRadialGradient(getPoint(center), radius * Math.max(width, height), ...stops)
    : Skia.Shader.MakeLinearGradient(getPoint(from), getPoint(to), ...stops);
};

const drawPath = (canvas, { path, color, strokeWidth, opacity, blur, blendMode }) =>
  runWithDisposal((track) => {
    const outline = track(Skia.Path.MakeFromSVGString(path));
    const paint = track(Skia.Paint());
    if (typeof color === 'string') {
      paint.setColor(Skia.Color(color));
    } else {
      paint.setShader(track(createGradient(color, outline.computeTightBounds())));
    }
    if (strokeWidth) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    if (opacity !== undefined) {
      paint.setAlphaf(opacity);
    }
    if (blur) {
      // The native SkMaskFilter has no dispose method.
      paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true));
    }
    if (blendMode) {
      paint.setBlendMode(BlendMode[blendMode]);
    }
    canvas.drawPath(outline, paint);
  });

const drawTransformed = (canvas, { x = 0, y = 0, angle = 0, scale = 1, scaleX = 1 }, draw) => {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(angle, 0, 0);
  canvas.scale(scale * scaleX, scale);
  draw();
  canvas.restore();
};

const drawShape = (canvas, shape) => {
  if (Array.isArray(shape)) {
    shape.forEach((child) => drawShape(canvas, child));
  } else if (shape.path) {
    drawPath(canvas, shape);
  } else {
    drawTransformed(canvas, shape.transform ?? {}, () => {
      if (shape.clipPath) {
        const outline = Skia.Path.MakeFromSVGString(shape.clipPath);
        canvas.clipPath(outline, ClipOp.Intersect, true);
        outline.dispose();
      }
      drawShape(canvas, shape.shapes);
    });
  }
};

const getPicture = memoize((buildShapes) =>
  recordPicture(ARTWORK_BOUNDS, (canvas) => drawShape(canvas, buildShapes())),
);

/** Draws the result of `buildShapes()`, which is recorded on first use and then replayed. */
export const drawShapes = (canvas, buildShapes, transform) =>
  drawTransformed(canvas, transform, () => canvas.drawPicture(getPicture(buildShapes)));

/** `parts` maps an anchor of a face pose (head, eyes, mouth, nose) to its `buildShapes`. */
export const drawFaceParts = (canvas, parts, faces) => {
  for (const { anchors, scale, angle } of faces) {
    for (const [anchorName, buildShapes] of Object.entries(parts)) {
      drawShapes(canvas, buildShapes, { ...anchors[anchorName], scale, angle });
    }
  }
};
