import type { TemplateDefinition } from '@triplicate/form-engine';

import { createOptions, layOutRows, type SizedField, YES_NO_OPTIONS } from './layout';

const CHECK_LABELS = {
  tyres: 'Tyres and wheels',
  lights: 'Lights and indicators',
  brakes: 'Brakes and steering',
  glass: 'Glass, mirrors and wipers',
  fluids: 'Oil, coolant and leaks',
  bodywork: 'Bodywork and load',
};
type CheckId = keyof typeof CHECK_LABELS;
const CHECK_IDS = Object.keys(CHECK_LABELS);

function createCheck(id: CheckId): SizedField {
  const options = createOptions({ ok: 'OK', defect: 'Defect' });
  return { id, label: CHECK_LABELS[id], type: 'option', required: true, options, w: 4 };
}

export const vehicleCheck: TemplateDefinition = {
  titleFieldId: 'vehicle',
  signLockedFieldIds: [
    'vehicle',
    'check_date',
    'odometer',
    ...CHECK_IDS,
    'defect_description',
    'roadworthy',
  ],
  prefillMap: { vehicle: 'vehicle', odometer: 'previous_odometer' },
  sections: [
    {
      id: 'vehicle_details',
      title: 'Vehicle',
      fields: layOutRows(
        [
          {
            id: 'vehicle',
            label: 'Vehicle',
            type: 'text',
            required: true,
            helpText: 'Registration or fleet number',
            w: 5,
          },
          {
            id: 'check_date',
            label: 'Date',
            type: 'date',
            required: true,
            defaultValue: 'today',
            w: 3,
          },
          {
            id: 'started_at',
            label: 'Check started',
            type: 'timestamp',
            timestampTrigger: 'create',
            w: 4,
          },
        ],
        [
          {
            id: 'odometer',
            label: 'Odometer',
            type: 'number',
            required: true,
            decimals: 0,
            min: 0,
            w: 4,
          },
          {
            id: 'previous_odometer',
            label: 'Odometer at last check',
            type: 'number',
            decimals: 0,
            min: 0,
            w: 4,
          },
          {
            id: 'distance',
            label: 'Distance since',
            type: 'calculated',
            formula: 'odometer - previous_odometer',
            decimals: 0,
            w: 4,
          },
        ],
        [
          {
            id: 'fuel',
            label: 'Fuel or charge',
            type: 'option',
            options: createOptions({ low: 'Low', quarter: 'Quarter', half: 'Half', full: 'Full' }),
            w: 12,
          },
        ],
      ),
    },
    {
      id: 'walk_round',
      title: 'Walk-round',
      fields: layOutRows(
        [createCheck('tyres'), createCheck('lights'), createCheck('brakes')],
        [createCheck('glass'), createCheck('fluids'), createCheck('bodywork')],
        [
          {
            id: 'equipment',
            label: 'Equipment on board',
            type: 'option',
            multiple: true,
            options: createOptions({
              first_aid_kit: 'First aid kit',
              extinguisher: 'Fire extinguisher',
              triangle: 'Warning triangle',
              vest: 'High-visibility vest',
              spare_wheel: 'Spare wheel',
            }),
            w: 12,
          },
        ],
      ),
    },
    {
      id: 'defects',
      title: 'Defects',
      showIf: CHECK_IDS.map(id => `${id} = defect`).join(' OR '),
      fields: layOutRows(
        [
          {
            id: 'roadworthy',
            label: 'Safe to drive?',
            type: 'option',
            required: true,
            options: YES_NO_OPTIONS,
            w: 4,
          },
          {
            id: 'defect_description',
            label: 'What is wrong',
            type: 'text',
            multiline: true,
            required: true,
            w: 8,
          },
        ],
        [
          { id: 'photos', label: 'Photos of defects', type: 'photo', w: 7, h: 2 },
          { id: 'location', label: 'Where the vehicle is', type: 'gps', w: 5 },
        ],
      ),
    },
    {
      id: 'sign_off',
      title: 'Driver',
      fields: layOutRows(
        [
          {
            id: 'fit_to_drive',
            label: 'I am fit to drive and hold a valid licence',
            type: 'checkbox',
            required: true,
            w: 12,
          },
        ],
        [
          {
            id: 'driver_signature',
            label: 'Driver signature',
            type: 'signature',
            required: true,
            w: 8,
            h: 2,
          },
          {
            id: 'submitted_at',
            label: 'Submitted',
            type: 'timestamp',
            timestampTrigger: 'submit',
            w: 4,
          },
        ],
      ),
    },
  ],
};
