import { createRoute, getDropIndex, insertRoute } from '../../../src/utils/workflow/routeDraft';

const buildRoute = (name: string, condition: string | null) => ({
  ...createRoute([]),
  name,
  condition,
});

test('adds a route above a final catch-all route', () => {
  const routes = [buildRoute('Large', 'total > 1000'), buildRoute('Other', null)];

  const names = insertRoute(routes, buildRoute('New', null)).map(route => route.name);

  expect(names).toEqual(['Large', 'New', 'Other']);
});

test.each([
  [1, 40, 1],
  [1, 60, 2],
  [1, -160, 0],
  [0, 5000, 2],
])('drops card %i at offset %i on index %i', (fromIndex, offset, expectedIndex) => {
  expect(getDropIndex([300, 200, 100], fromIndex, offset)).toBe(expectedIndex);
});
