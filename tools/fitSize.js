/** Returns the largest size with `aspectRatio` (width / height) that fits in `bounds`. */
export const fitSize = (aspectRatio, bounds) => {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
};
