// A `bitmap` is `{pixels, width, height}`, with four RGBA bytes for each pixel.

const MAX_TRANSPARENT_ALPHA = 127;

/** Returns each `{y, start, end}` run of transparent pixels in row `y`; `end` is exclusive. */
const listRuns = ({ pixels, width }, y) => {
  const runs = [];
  const rowOffset = y * width * 4 + 3;
  for (let x = 0; x < width; x += 1) {
    const start = x;
    while (x < width && pixels[rowOffset + x * 4] <= MAX_TRANSPARENT_ALPHA) {
      x += 1;
    }
    if (x > start) {
      runs.push({ y, start, end: x, parent: null });
    }
  }
  return runs;
};

const findRoot = (run) => {
  let root = run;
  while (root.parent) {
    root.parent = root.parent.parent ?? root.parent;
    root = root.parent;
  }
  return root;
};

const joinTouchingRuns = (upperRuns, lowerRuns) => {
  let upperIndex = 0;
  let lowerIndex = 0;
  while (upperIndex < upperRuns.length && lowerIndex < lowerRuns.length) {
    const upper = upperRuns[upperIndex];
    const lower = lowerRuns[lowerIndex];
    if (upper.start < lower.end && lower.start < upper.end && findRoot(upper) !== findRoot(lower)) {
      findRoot(lower).parent = findRoot(upper);
    }
    if (upper.end < lower.end) {
      upperIndex += 1;
    } else {
      lowerIndex += 1;
    }
  }
};

/** Returns the runs of each connected transparent region, found by union-find over the rows. */
export const findTransparentRegions = (bitmap) => {
  const rows = [];
  for (let y = 0; y < bitmap.height; y += 1) {
    rows.push(listRuns(bitmap, y));
    joinTouchingRuns(rows[y - 1] ?? [], rows[y]);
  }
  const runsByRoot = new Map();
  for (const run of rows.flat()) {
    const root = findRoot(run);
    if (!runsByRoot.has(root)) {
      runsByRoot.set(root, []);
    }
    runsByRoot.get(root).push(run);
  }
  return [...runsByRoot.values()];
};
