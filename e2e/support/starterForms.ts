import type { AppDriver } from './AppDriver';
import type { EditorDriver } from './EditorDriver';

type FillForm = (app: AppDriver, editor: EditorDriver) => Promise<void>;

const SAFETY_CHECKS = [
  'Extinguishers and alarms in date',
  'First aid kit stocked',
  'Cables, plugs and sockets sound',
  'Floors and stairs free of trip hazards',
  'Hazardous substances labelled and stored',
];

const VEHICLE_CHECKS = [
  'Lights and indicators',
  'Brakes and steering',
  'Glass, mirrors and wipers',
  'Oil, coolant and leaks',
  'Bodywork and load',
];

/** How a worker answers each starter template, up to the signature, and some resulting values. */
export const STARTER_FORMS: {
  name: string;
  signatureLabel: string;
  fillForm: FillForm;
  expectedValues: Record<string, unknown>;
}[] = [
  {
    name: 'Service report',
    signatureLabel: 'Customer signature',
    expectedValues: { damage: 'no', total: '193.50' },
    async fillForm(_app, editor) {
      await editor.enterText('Customer', 'Jetty Road Hotel');
      await editor.chooseButtonOption('Damage found?', 'No');
      const label = 'Parts and labour';
      await editor.addRow(label, 1, { Description: 'Valve', Qty: '1', 'Unit price': '38.5' });
      await editor.addRow(label, 2, { Description: 'Labour', Qty: '2,5', 'Unit price': '62' });
    },
  },
  {
    name: 'Safety inspection',
    signatureLabel: 'Inspector signature',
    expectedValues: { score: '83', response: 'work_stopped' },
    async fillForm(app, editor) {
      await editor.enterText('Site', 'Canal Wharf');
      await editor.pressControl(editor.getFieldButton('Arrived'));
      await editor.pressControl(editor.getFieldButton('Location'));
      await editor.chooseButtonOption('Escape routes clear and signed', 'Fail');
      for (const label of SAFETY_CHECKS) {
        await editor.chooseButtonOption(label, 'Pass');
      }
      await editor.chooseButtonOption('Highest risk', 'High');
      await editor.chooseButtonOption('Immediate response', 'Work stopped');
      await editor.addRow('Corrective actions', 1, { Action: 'Clear the rear exit' });
      await editor.pressControl(editor.getFieldButton('Due, row 1'));
      await app.pickDate('2027-03-01');
      await app.pressButton('Take photo');
      await app.pressButton('Save photo');
    },
  },
  {
    name: 'Vehicle check',
    signatureLabel: 'Driver signature',
    expectedValues: { distance: '310', equipment: ['first_aid_kit'], roadworthy: 'yes' },
    async fillForm(app, editor) {
      await editor.enterText('Vehicle', 'Van 31');
      await editor.enterText('Odometer', '48310');
      await editor.enterText('Odometer at last check', '48000');
      await editor.chooseButtonOption('Tyres and wheels', 'Defect');
      for (const label of VEHICLE_CHECKS) {
        await editor.chooseButtonOption(label, 'OK');
      }
      await editor.pressControl(editor.getFieldButton('Equipment on board'));
      await editor.pressControl(app.page.getByRole('checkbox', { name: 'First aid kit' }));
      await app.pressButton('Done');
      await editor.chooseButtonOption('Safe to drive?', 'Yes');
      await editor.enterText('What is wrong', 'The spare is worn.');
      await editor.pressControl(app.page.getByRole('checkbox', { name: /^I am fit to drive/ }));
    },
  },
  {
    name: 'Delivery note',
    signatureLabel: 'Recipient signature',
    expectedValues: { items: [{ cells: { unit: 'box', to_follow: '2' } }] },
    async fillForm(app, editor) {
      await editor.enterText('Customer', 'Jetty Road Hotel');
      await editor.enterText('Delivery address', '3 Jetty Road, Leeds');
      await editor.addRow('Items', 1, { Item: 'Copper pipe', Ordered: '12', Delivered: '10' });
      await editor.pressControl(editor.getFieldButton('Unit, row 1'));
      await editor.pressControl(app.page.getByRole('radio', { name: 'Box' }));
      await editor.chooseButtonOption('Outcome', 'Handed over');
      await editor.enterText('Received by', 'Maya Lindqvist');
    },
  },
];
