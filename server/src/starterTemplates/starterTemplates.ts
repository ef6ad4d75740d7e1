import type { TemplateDefinition } from '@triplicate/form-engine';

import { deliveryNote } from './deliveryNote';
import { safetyInspection } from './safetyInspection';
import { serviceReport } from './serviceReport';
import { vehicleCheck } from './vehicleCheck';

export interface StarterTemplate {
  key: string;
  name: string;
  description: string;
  definition: TemplateDefinition;
}

export const STARTER_TEMPLATES: StarterTemplate[] = [
  {
    key: 'service-report',
    name: 'Service report',
    description:
      'A repair or maintenance visit with photos, priced parts and labour, and the customer’s signature.',
    definition: serviceReport,
  },
  {
    key: 'safety-inspection',
    name: 'Safety inspection',
    description: 'A scored site checklist that asks for corrective actions when a check fails.',
    definition: safetyInspection,
  },
  {
    key: 'vehicle-check',
    name: 'Vehicle check',
    description: 'A driver’s daily walk-round with mileage, defects and a signed declaration.',
    definition: vehicleCheck,
  },
  {
    key: 'delivery-note',
    name: 'Delivery note',
    description: 'Goods ordered and delivered, with a signature or photo as proof of delivery.',
    definition: deliveryNote,
  },
];
