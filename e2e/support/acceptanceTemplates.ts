import type { Field, TemplateDefinition } from '@triplicate/form-engine';

// The templates of the acceptance checks, which run both in Chromium and in Jest.

export function stackFields(fields: Omit<Field, 'layout'>[]): Field[] {
  return fields.map((field, y) => ({ ...field, layout: { x: 0, y, w: 12, h: 1 } }));
}

export const siteVisitDefinition: TemplateDefinition = {
  titleFieldId: 'customer',
  signLockedFieldIds: [],
  sections: [
    {
      id: 'visit',
      title: 'Visit',
      fields: stackFields([
        { id: 'customer', label: 'Customer', type: 'text', required: true },
        { id: 'notes', label: 'Notes', type: 'text' },
      ]),
    },
  ],
};

export const damageCheckDefinition: TemplateDefinition = {
  signLockedFieldIds: [],
  sections: [
    {
      id: 'condition',
      title: 'Condition',
      fields: stackFields([
        {
          id: 'damage',
          label: 'Damage found?',
          type: 'option',
          options: [
            { value: 'yes', label: 'Yes' },
            { value: 'no', label: 'No' },
          ],
        },
      ]),
    },
    {
      id: 'damage_details',
      title: 'Damage details',
      showIf: 'damage = yes',
      fields: stackFields([{ id: 'cause', label: 'Cause', type: 'text', required: true }]),
    },
  ],
};

export const orderDefinition: TemplateDefinition = {
  signLockedFieldIds: [],
  sections: [
    {
      id: 'order',
      title: 'Order',
      fields: stackFields([
        { id: 'qty', label: 'Quantity', type: 'number', decimals: 0 },
        { id: 'price', label: 'Price', type: 'number', decimals: 2 },
        {
          id: 'total',
          label: 'Total',
          type: 'calculated',
          formula: 'IF(qty>10, qty*price*0.9, qty*price)',
          decimals: 2,
        },
      ]),
    },
  ],
};
