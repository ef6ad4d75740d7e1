import type { ServiceVisit } from '../../dev/demo/serviceReports';

/** A visit that the demo's workflow distributes at once, as a PDF and an invoice. */
export const ROUTINE_VISIT: ServiceVisit = {
  engineer: 'field',
  customer: 'alder',
  workOrder: 'WO-3001',
  fault: 'Annual service',
  work: 'Serviced the boiler and checked the flue.',
  quantities: { labour: '1' },
  signerName: 'Jo Marsh',
};
