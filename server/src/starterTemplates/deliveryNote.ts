import type { TemplateDefinition } from '@triplicate/form-engine';

import { createOptions, layOutRows } from './layout';

export const deliveryNote: TemplateDefinition = {
  titleFieldId: 'customer',
  workOrderFieldId: 'work_order',
  signLockedFieldIds: ['customer', 'delivery_date', 'items', 'outcome', 'received_by'],
  prefillMap: {
    customer: 'customer',
    address: 'address',
    phone: 'phone',
    customer_email: 'customer_email',
    work_order: 'work_order',
    instructions: 'instructions',
  },
  sections: [
    {
      id: 'recipient',
      title: 'Deliver to',
      fields: layOutRows(
        [
          { id: 'customer', label: 'Customer', type: 'text', required: true, w: 6 },
          {
            id: 'delivery_date',
            label: 'Delivery date',
            type: 'date',
            required: true,
            defaultValue: 'today',
            w: 3,
          },
          { id: 'work_order', label: 'Order number', type: 'text', w: 3 },
        ],
        [
          { id: 'address', label: 'Delivery address', type: 'text', required: true, w: 5 },
          { id: 'customer_email', label: 'Email', type: 'text', textFormat: 'email', w: 4 },
          { id: 'phone', label: 'Phone', type: 'text', textFormat: 'phone', w: 3 },
        ],
        [
          {
            id: 'instructions',
            label: 'Delivery instructions',
            type: 'text',
            multiline: true,
            w: 12,
          },
        ],
      ),
    },
    {
      id: 'goods',
      title: 'Goods',
      fields: layOutRows(
        [
          {
            id: 'items',
            label: 'Items',
            type: 'table',
            required: true,
            w: 12,
            h: 3,
            columns: [
              { id: 'item', label: 'Item', type: 'text', required: true, width: 3 },
              {
                id: 'unit',
                label: 'Unit',
                type: 'option',
                defaultValue: 'each',
                options: createOptions({
                  each: 'Each',
                  box: 'Box',
                  pallet: 'Pallet',
                  roll: 'Roll',
                  kg: 'kg',
                }),
              },
              {
                id: 'ordered',
                label: 'Ordered',
                type: 'number',
                required: true,
                decimals: 0,
                min: 0,
              },
              {
                id: 'delivered',
                label: 'Delivered',
                type: 'number',
                required: true,
                decimals: 0,
                min: 0,
                showTotal: true,
              },
              {
                id: 'to_follow',
                label: 'To follow',
                type: 'calculated',
                formula: 'IF(ordered > delivered, ordered - delivered, 0)',
                decimals: 0,
                showTotal: true,
              },
            ],
          },
        ],
        [
          {
            id: 'outcome',
            label: 'Outcome',
            type: 'option',
            required: true,
            options: createOptions({
              handed_over: 'Handed over',
              safe_place: 'Left safely',
              refused: 'Refused',
            }),
            w: 8,
          },
          { id: 'damaged', label: 'Goods damaged', type: 'checkbox', w: 4 },
        ],
      ),
    },
    {
      id: 'problem',
      title: 'Problem',
      showIf: 'damaged = yes OR outcome = refused',
      fields: layOutRows([
        {
          id: 'problem_description',
          label: 'What happened',
          type: 'text',
          multiline: true,
          required: true,
          w: 12,
        },
      ]),
    },
    {
      id: 'proof',
      title: 'Proof of delivery',
      fields: layOutRows(
        [
          {
            id: 'photos',
            label: 'Photos',
            type: 'photo',
            requiredIf: 'outcome = safe_place OR damaged = yes',
            w: 7,
            h: 2,
          },
          { id: 'location', label: 'Location', type: 'gps', w: 5 },
        ],
        [
          {
            id: 'received_by',
            label: 'Received by',
            type: 'text',
            requiredIf: 'outcome = handed_over',
            w: 7,
          },
          {
            id: 'delivered_at',
            label: 'Time of delivery',
            type: 'timestamp',
            timestampTrigger: 'tap',
            w: 5,
          },
        ],
        [
          {
            id: 'recipient_signature',
            label: 'Recipient signature',
            type: 'signature',
            requiredIf: 'outcome = handed_over',
            w: 12,
            h: 2,
          },
        ],
      ),
    },
  ],
};
