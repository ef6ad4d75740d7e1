import { getLayoutRows, type Field, type TemplateDefinition } from '@triplicate/form-engine';

export function createNumberField(id: string, x: number, y: number, w = 6): Field {
  return { id, label: id, type: 'number', layout: { x, y, w, h: 1 } };
}

export const timesheet: TemplateDefinition = {
  signLockedFieldIds: ['rate'],
  titleFieldId: 'rate',
  prefillMap: { rate: 'rate' },
  sections: [
    {
      id: 'work',
      title: 'Work',
      fields: [
        createNumberField('hours', 0, 0),
        createNumberField('rate', 6, 0),
        { ...createNumberField('total', 0, 1), type: 'calculated', formula: 'hours * rate' },
      ],
    },
    {
      id: 'travel',
      title: 'Travel',
      showIf: 'total > 0',
      fields: [createNumberField('miles', 0, 0)],
    },
  ],
};

/** Each section as its rows, written `id:width id:width / id:width`. */
export function describeLayout(definition: TemplateDefinition): string[] {
  return definition.sections.map(section =>
    getLayoutRows(section)
      .map(row => row.fields.map(field => `${field.id}:${field.layout.w}`).join(' '))
      .join(' / '),
  );
}
