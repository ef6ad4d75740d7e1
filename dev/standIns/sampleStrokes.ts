type Point = [number, number];

/** Returns a handwritten-looking signature, in fractions of the pad's width and height. */
export function createSampleStrokes(seed: number, pointCount = 120): Point[][] {
  const loopCount = 4 + (seed % 3);
  const loops = Array.from({ length: pointCount }, (_, index): Point => {
    const progress = index / (pointCount - 1);
    const angle = progress * loopCount * 2 * Math.PI;
    const amplitude = 0.1 + 0.2 * Math.abs(Math.cos(progress * (4 + (seed % 2))));
    return [0.16 + 0.62 * progress + 0.05 * Math.sin(angle), 0.46 + amplitude * Math.cos(angle)];
  });
  const underline: Point[] = [
    [0.2, 0.84],
    [0.4, 0.79],
    [0.6, 0.76],
    [0.84, 0.75],
  ];
  return [loops, underline];
}
