import { appendPoint, cropStrokes, toContentPoint } from '../../../src/components/drawing/geometry';

test('clamps a point that leaves the surface', () => {
  const point = toContentPoint({ x: 900, y: -5 }, 0.5, { width: 1000, height: 500 });

  expect(point).toEqual({ x: 1000, y: 0 });
});

test('skips a point that is too close to the last one', () => {
  expect(appendPoint([10, 10], { x: 11, y: 10 }, 0.5)).toEqual([10, 10]);
});

test('centres a small mark in the minimum size', () => {
  expect(cropStrokes([[700, 20]], { width: 400, height: 160 })).toEqual({
    width: 400,
    height: 160,
    strokes: [[200, 80]],
  });
});
