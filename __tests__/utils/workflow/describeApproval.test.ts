import { compileTemplate, evaluateForm } from '@triplicate/form-engine';
import { describeMatchedCondition } from '../../../src/utils/workflow/describeApproval';

const layout = { x: 0, y: 0, w: 6, h: 1 };
const template = compileTemplate({
  signLockedFieldIds: [],
  sections: [
    {
      id: 'job',
      title: 'Job',
      fields: [
        { id: 'total', label: 'Total', type: 'number', layout },
        { id: 'hours', label: 'Hours', type: 'number', layout: { ...layout, x: 6 } },
      ],
    },
  ],
});

test('names only the alternatives that hold', () => {
  const state = evaluateForm(template, { total: '50', hours: '9' });

  expect(describeMatchedCondition(state, 'total > 100 OR hours > 8')).toBe('Hours is more than 8');
});

test('keeps the parts of an AND together', () => {
  const state = evaluateForm(template, { total: '500', hours: '9' });

  expect(describeMatchedCondition(state, 'total > 100 AND hours > 8')).toBe(
    'Total is more than 100 and Hours is more than 8',
  );
});

test('groups the digits of a constant', () => {
  const state = evaluateForm(template, { total: '1500' });

  expect(describeMatchedCondition(state, 'total > 1000')).toBe(
    `Total is more than ${(1000).toLocaleString()}`,
  );
});
