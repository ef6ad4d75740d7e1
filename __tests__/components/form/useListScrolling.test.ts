import { getRevealDistance } from '../../../src/components/form/useListScrolling';

const viewport = { start: 100, length: 400 };

test('does not scroll to a visible box', () => {
  expect(getRevealDistance({ start: 200, length: 60 }, viewport)).toBe(0);
});

test('scrolls a box behind the keyboard to just above it', () => {
  expect(getRevealDistance({ start: 600, length: 60 }, viewport)).toBe(184);
});

test('scrolls back to a box above the viewport', () => {
  expect(getRevealDistance({ start: 0, length: 60 }, viewport)).toBe(-124);
});

test('scrolls to the top of a box that is taller than the viewport', () => {
  expect(getRevealDistance({ start: 600, length: 900 }, viewport)).toBe(476);
});

test('does not scroll within a box that covers the viewport', () => {
  expect(getRevealDistance({ start: -200, length: 900 }, viewport)).toBe(0);
});
