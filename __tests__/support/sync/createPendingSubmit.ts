import { createSyncFixture } from './createSyncFixture';

/** A submit that was queued offline. The tablet is online again and has not synced since. */
export async function createPendingSubmit() {
  const fixture = await createSyncFixture();
  const { tablet } = fixture;
  const formId = await tablet.createForm({ customer: 'Acme' });
  tablet.setSwitches({ isAirplaneMode: true });
  await tablet.workspace.submitForm(formId);
  await tablet.sync();
  tablet.setSwitches({ isAirplaneMode: false });
  return { ...fixture, formId };
}
