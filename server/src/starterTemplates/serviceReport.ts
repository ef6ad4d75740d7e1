import type { TemplateDefinition } from '@triplicate/form-engine';

import { createOptions, layOutRows, YES_NO_OPTIONS } from './layout';

export const serviceReport: TemplateDefinition = {
  titleFieldId: 'customer',
  workOrderFieldId: 'work_order',
  signLockedFieldIds: [
    'customer',
    'visit_date',
    'damage',
    'damage_cause',
    'work_done',
    'parts',
    'total',
  ],
  prefillMap: {
    customer: 'customer',
    phone: 'phone',
    address: 'address',
    customer_email: 'customer_email',
    work_order: 'work_order',
    follow_up_work: 'reported_fault',
  },
  sections: [
    {
      id: 'customer_details',
      title: 'Customer',
      fields: layOutRows(
        [
          { id: 'customer', label: 'Customer', type: 'text', required: true, w: 6 },
          {
            id: 'visit_date',
            label: 'Visit date',
            type: 'date',
            required: true,
            defaultValue: 'today',
            w: 3,
          },
          { id: 'phone', label: 'Phone', type: 'text', textFormat: 'phone', w: 3 },
        ],
        [
          { id: 'address', label: 'Site address', type: 'text', w: 5 },
          { id: 'customer_email', label: 'Email', type: 'text', textFormat: 'email', w: 4 },
          { id: 'work_order', label: 'Work order', type: 'text', w: 3 },
        ],
        [{ id: 'reported_fault', label: 'Reason for visit', type: 'text', multiline: true, w: 12 }],
      ),
    },
    {
      id: 'condition',
      title: 'Condition',
      fields: layOutRows(
        [
          {
            id: 'damage',
            label: 'Damage found?',
            type: 'option',
            required: true,
            options: YES_NO_OPTIONS,
            w: 4,
          },
          {
            id: 'damage_cause',
            label: 'Cause of damage',
            type: 'text',
            multiline: true,
            requiredIf: 'damage = yes',
            w: 8,
          },
        ],
        [
          { id: 'photos', label: 'Photos', type: 'photo', w: 7, h: 2 },
          { id: 'location', label: 'Location', type: 'gps', w: 5 },
        ],
      ),
    },
    {
      id: 'damage_details',
      title: 'Damage',
      showIf: 'damage = yes',
      fields: layOutRows(
        [
          {
            id: 'equipment_state',
            label: 'Equipment left',
            type: 'option',
            options: createOptions({
              working: 'Working',
              limited: 'Partly working',
              isolated: 'Isolated',
            }),
            w: 7,
          },
          { id: 'under_warranty', label: 'Covered by warranty', type: 'checkbox', w: 5 },
        ],
        [
          {
            id: 'follow_up_work',
            label: 'Work still needed',
            type: 'text',
            multiline: true,
            requiredIf: 'equipment_state = isolated',
            helpText: 'A follow-up report starts with this as its reason for visit.',
            w: 12,
          },
        ],
      ),
    },
    {
      id: 'parts_and_labour',
      title: 'Parts and labour',
      fields: layOutRows(
        [
          {
            id: 'parts',
            label: 'Parts and labour',
            type: 'table',
            w: 12,
            h: 3,
            columns: [
              { id: 'description', label: 'Description', type: 'text', required: true, width: 3 },
              { id: 'qty', label: 'Qty', type: 'number', required: true, decimals: 2, min: 0 },
              {
                id: 'unit_price',
                label: 'Unit price',
                type: 'number',
                required: true,
                decimals: 2,
                min: 0,
                isCurrency: true,
              },
              {
                id: 'amount',
                label: 'Amount',
                type: 'calculated',
                formula: 'qty * unit_price',
                decimals: 2,
                isCurrency: true,
                showTotal: true,
              },
            ],
          },
        ],
        [
          { id: 'work_done', label: 'Work carried out', type: 'text', multiline: true, w: 8 },
          {
            id: 'total',
            label: 'Total before tax',
            type: 'calculated',
            formula: 'SUM(parts.amount)',
            decimals: 2,
            isCurrency: true,
            w: 4,
          },
        ],
      ),
    },
    {
      id: 'sign_off',
      title: 'Sign-off',
      fields: layOutRows(
        [
          {
            id: 'declaration',
            label: 'Declaration',
            type: 'text',
            staticText:
              'By signing, the customer confirms that the work above was carried out and accepts the charges.',
            w: 12,
          },
        ],
        [
          {
            id: 'customer_signature',
            label: 'Customer signature',
            type: 'signature',
            required: true,
            w: 8,
            h: 2,
          },
          { id: 'signed_at', label: 'Signed', type: 'timestamp', timestampTrigger: 'sign', w: 4 },
        ],
      ),
    },
  ],
};
