import { CUSTOMERS } from './catalog';
import type { DemoOrganisation } from './demoOrganisation';
import { createRows, FormFiller } from './FormFiller';
import { getDueDate } from './getDueDate';
import { getCustomerValues, submitServiceReport, type ServiceVisit } from './serviceReports';

const ROUTINE_VISITS: ServiceVisit[] = [
  {
    engineer: 'field',
    customer: 'oakwood',
    workOrder: 'WO-2028',
    signerName: 'Helen Marsh',
    hasPhotos: true,
    fault: 'No heating in the east wing.',
    work: 'Replaced the seized pump, bled the circuit and topped up the inhibitor.',
    quantities: { pump: '1', inhibitor: '2', labour: '2.5' },
  },
  {
    engineer: 'secondField',
    customer: 'bakery',
    workOrder: 'WO-2029',
    signerName: 'Ravi Shah',
    fault: 'Annual service.',
    work: 'Serviced the boiler and replaced a worn electrode.',
    quantities: { service: '1', electrode: '1' },
  },
  {
    engineer: 'field',
    customer: 'kirkstall',
    workOrder: 'WO-2030',
    signerName: 'Dr Anna Kowalska',
    fault: 'The waiting room is too warm.',
    work: 'Fitted a wireless thermostat and set a weekday schedule.',
    quantities: { thermostat: '1', labour: '1' },
  },
];

const APPROVED_VISIT: ServiceVisit = {
  engineer: 'field',
  customer: 'brewery',
  workOrder: 'WO-2031',
  signerName: 'Owen Price',
  hasPhotos: true,
  fault: 'Pressure drops overnight.',
  damageCause: 'The relief valve is corroded and weeping.',
  work: 'Replaced the relief valve and the expansion vessel. Pressure held at 1.5 bar.',
  quantities: { valve: '1', vessel: '1', labour: '2' },
};

const REJECTED_VISIT: ServiceVisit = {
  engineer: 'field',
  customer: 'alder',
  workOrder: 'WO-2033',
  signerName: 'Grace Lin',
  fault: 'Water on the plant room floor.',
  damageCause: 'Frost split the relief valve.',
  work: 'Replaced the valve and insulated the pipe.',
  quantities: { valve: '1', labour: '1.5' },
};

const VISITS_AWAITING_APPROVAL: ServiceVisit[] = [
  {
    engineer: 'field',
    customer: 'meanwood',
    workOrder: 'WO-2035',
    signerName: 'Daniel Osei',
    hasPhotos: true,
    fault: 'Boiler 2 locks out within minutes.',
    damageCause: 'Limescale cracked the heat exchanger.',
    work: 'Replaced the heat exchanger, flushed the system and tested under load.',
    quantities: { exchanger: '1', inhibitor: '2', labour: '5' },
  },
  {
    engineer: 'secondField',
    customer: 'roundhay',
    workOrder: 'WO-2037',
    signerName: 'Megan Doyle',
    fault: 'The pool is not reaching its temperature.',
    work: 'Replaced all four circulation pumps and balanced the flow.',
    quantities: { pump: '4', labour: '6' },
  },
];

async function decideApproval(
  { users }: DemoOrganisation,
  formId: string,
  body: { decision: 'approved' | 'rejected'; comment?: string },
): Promise<void> {
  const { items } = await users.manager.api.get('/approvals');
  const approval = items.find(candidate => candidate.formId === formId);
  if (!approval) {
    throw new Error(`Form ${formId} has no pending approval`);
  }
  await users.manager.api.post('/approvals/{id}/decision', { path: { id: approval.id }, body });
}

async function submitFailedInspection({ users, templates }: DemoOrganisation): Promise<void> {
  const form = new FormFiller(users.secondField, templates.safetyInspection, {
    site: CUSTOMERS.bakery.name,
    work_order: 'WO-2039',
    site_contact: 'Ravi Shah',
    escape_routes: 'pass',
    fire_equipment: 'pass',
    first_aid: 'pass',
    electrical: 'fail',
    walkways: 'pass',
    substances: 'na',
    risk: 'medium',
    response: 'made_safe',
    actions: createRows({
      action: 'Replace the scorched boiler socket',
      responsible: 'Ravi Shah',
      due: getDueDate(7),
    }),
  });
  await form.setPhotos('photos', [{ sampleIndex: 0 }]);
  await form.sign('inspector_signature', users.secondField.displayName);
  await form.submit();
}

async function submitVehicleCheck({ users, templates }: DemoOrganisation): Promise<void> {
  const form = new FormFiller(users.secondField, templates.vehicleCheck, {
    vehicle: 'Van 7',
    odometer: '61240',
    previous_odometer: '61088',
    fuel: 'full',
    tyres: 'ok',
    lights: 'ok',
    brakes: 'ok',
    glass: 'ok',
    fluids: 'ok',
    bodywork: 'ok',
    equipment: ['first_aid_kit', 'extinguisher', 'vest'],
    fit_to_drive: true,
  });
  await form.sign('driver_signature', users.secondField.displayName);
  await form.submit();
}

async function submitDeliveryNote({
  users,
  templates,
  emailDomain,
}: DemoOrganisation): Promise<void> {
  const form = new FormFiller(users.field, templates.deliveryNote, {
    ...getCustomerValues('roundhay', emailDomain),
    work_order: 'WO-2037',
    items: createRows(
      { item: 'Circulation pump 25-60', unit: 'each', ordered: '4', delivered: '4' },
      { item: 'Pipe insulation, 28 mm', unit: 'roll', ordered: '6', delivered: '4' },
    ),
    outcome: 'handed_over',
    received_by: 'Megan Doyle',
  });
  await form.sign('recipient_signature', 'Megan Doyle');
  await form.submit();
}

/** Distributed forms, forms that await approval, and one that was returned. */
export async function seedSubmittedForms(demo: DemoOrganisation): Promise<void> {
  for (const visit of ROUTINE_VISITS) {
    await submitServiceReport(demo, visit);
  }
  await submitVehicleCheck(demo);
  await submitDeliveryNote(demo);
  await decideApproval(demo, await submitServiceReport(demo, APPROVED_VISIT), {
    decision: 'approved',
  });
  await decideApproval(demo, await submitServiceReport(demo, REJECTED_VISIT), {
    decision: 'rejected',
    comment: 'Missing photo',
  });
  for (const visit of VISITS_AWAITING_APPROVAL) {
    await submitServiceReport(demo, visit);
  }
  await submitFailedInspection(demo);
}
