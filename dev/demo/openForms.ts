import { randomUUID } from 'node:crypto';
import { CUSTOMERS, type CustomerKey } from './catalog';
import type { DemoOrganisation } from './demoOrganisation';
import { FormFiller } from './FormFiller';
import { getDueDate } from './getDueDate';
import type { UserKey } from './organisation';
import { getCustomerValues } from './serviceReports';

interface Job {
  engineer: UserKey;
  customer: CustomerKey;
  workOrder: string;
  daysUntilDue: number;
  fault: string;
}

const JOBS: Job[] = [
  {
    engineer: 'secondField',
    customer: 'oakwood',
    workOrder: 'WO-2040',
    daysUntilDue: -1,
    fault: 'The sports hall heater is noisy.',
  },
  {
    engineer: 'secondField',
    customer: 'alder',
    workOrder: 'WO-2045',
    daysUntilDue: 3,
    fault: 'Annual service of both boilers.',
  },
  {
    engineer: 'field',
    customer: 'harbour',
    workOrder: 'WO-2041',
    daysUntilDue: 0,
    fault: 'No hot water on the third floor.',
  },
];

/** Assigned jobs, a hand-over and a draft. */
export async function seedOpenForms({
  users,
  templates,
  emailDomain,
}: DemoOrganisation): Promise<void> {
  await new FormFiller(users.field, templates.vehicleCheck, {
    vehicle: 'Van 12',
    odometer: '48215',
    previous_odometer: '48102',
    fuel: 'half',
    tyres: 'ok',
    lights: 'ok',
    brakes: 'ok',
    glass: 'ok',
  }).save();

  await new FormFiller(users.secondField, templates.safetyInspection, {
    site: CUSTOMERS.kirkstall.name,
    work_order: 'WO-2044',
    site_contact: 'Dr Anna Kowalska',
    escape_routes: 'pass',
  }).handOver(users.field, 'I was called away. The plant room key is at reception.');

  for (const { engineer, customer, workOrder, daysUntilDue, fault } of JOBS) {
    await users.office.api.post('/dispatch/forms', {
      body: {
        id: randomUUID(),
        templateId: templates.serviceReport.id,
        assigneeId: users[engineer].id,
        dueDate: getDueDate(daysUntilDue),
        values: {
          ...getCustomerValues(customer, emailDomain),
          work_order: workOrder,
          reported_fault: fault,
        },
      },
    });
  }
}
