import type { Annotation, FormValues } from '@triplicate/form-engine';
import { CUSTOMERS, getCustomerEmail, PARTS, type CustomerKey, type PartKey } from './catalog';
import type { DemoOrganisation } from './demoOrganisation';
import { createRows, FormFiller } from './FormFiller';
import type { UserKey } from './organisation';

export interface ServiceVisit {
  engineer: UserKey;
  customer: CustomerKey;
  workOrder: string;
  fault: string;
  work: string;
  quantities: Partial<Record<PartKey, string>>;
  signerName: string;
  /** Sends the report to a manager for approval. */
  damageCause?: string;
  hasPhotos?: boolean;
}

const LEAK_ANNOTATIONS: Annotation[] = [
  {
    kind: 'stroke',
    color: 'red',
    points: Array.from({ length: 34 }, (_, index) => [
      Math.round(770 + (120 + index) * Math.cos(index / 5)),
      Math.round(540 + (100 + index) * Math.sin(index / 5)),
    ]).flat(),
  },
  { kind: 'label', color: 'red', x: 930, y: 700, text: 'Leak' },
];

export function getCustomerValues(key: CustomerKey, emailDomain: string): FormValues {
  const { name, address, phone } = CUSTOMERS[key];
  return { customer: name, phone, address, customer_email: getCustomerEmail(key, emailDomain) };
}

/** Fills in, signs and submits a service report, and returns its id. */
export async function submitServiceReport(
  demo: DemoOrganisation,
  visit: ServiceVisit,
): Promise<string> {
  const form = new FormFiller(demo.users[visit.engineer], demo.templates.serviceReport, {
    ...getCustomerValues(visit.customer, demo.emailDomain),
    work_order: visit.workOrder,
    reported_fault: visit.fault,
    damage: visit.damageCause ? 'yes' : 'no',
    ...(visit.damageCause && { damage_cause: visit.damageCause, equipment_state: 'working' }),
  });
  form.captureLocation('location');
  if (visit.hasPhotos) {
    await form.setPhotos('photos', [
      { sampleIndex: 0 },
      { sampleIndex: 1, annotations: LEAK_ANNOTATIONS },
    ]);
  }
  const rows = Object.entries(visit.quantities).map(([key, qty]) => {
    const { description, price } = PARTS[key as PartKey];
    return { description, qty, unit_price: price };
  });
  form.setValues({ parts: createRows(...rows), work_done: visit.work });
  await form.sign('customer_signature', visit.signerName);
  await form.submit();
  return form.id;
}
