import type { TemplateDefinition } from '@triplicate/form-engine';

import { createOptions, layOutRows, type SizedField } from './layout';

const CHECK_LABELS = {
  escape_routes: 'Escape routes clear and signed',
  fire_equipment: 'Extinguishers and alarms in date',
  first_aid: 'First aid kit stocked',
  electrical: 'Cables, plugs and sockets sound',
  walkways: 'Floors and stairs free of trip hazards',
  substances: 'Hazardous substances labelled and stored',
};
type CheckId = keyof typeof CHECK_LABELS;
const CHECK_IDS = Object.keys(CHECK_LABELS);

function createCheck(id: CheckId): SizedField {
  const options = createOptions({ pass: 'Pass', fail: 'Fail', na: 'N/A' });
  return { id, label: CHECK_LABELS[id], type: 'option', required: true, options, w: 6 };
}

function buildCountFormula(answer: 'pass' | 'fail'): string {
  return CHECK_IDS.map(id => `IF(${id} = ${answer}, 1, 0)`).join(' + ');
}

export const safetyInspection: TemplateDefinition = {
  titleFieldId: 'site',
  workOrderFieldId: 'work_order',
  signLockedFieldIds: [
    'site',
    'inspection_date',
    ...CHECK_IDS,
    'score',
    'risk',
    'response',
    'actions',
  ],
  prefillMap: {
    site: 'site',
    site_contact: 'site_contact',
    work_order: 'work_order',
    next_inspection: 'inspection_date',
  },
  sections: [
    {
      id: 'site_details',
      title: 'Site',
      fields: layOutRows(
        [
          { id: 'site', label: 'Site', type: 'text', required: true, w: 6 },
          {
            id: 'inspection_date',
            label: 'Inspection date',
            type: 'date',
            required: true,
            defaultValue: 'today',
            w: 3,
          },
          { id: 'work_order', label: 'Work order', type: 'text', w: 3 },
        ],
        [
          { id: 'site_contact', label: 'Site contact', type: 'text', w: 4 },
          { id: 'arrived_at', label: 'Arrived', type: 'timestamp', timestampTrigger: 'tap', w: 4 },
          { id: 'location', label: 'Location', type: 'gps', w: 4 },
        ],
      ),
    },
    {
      id: 'checklist',
      title: 'Checklist',
      fields: layOutRows(
        [createCheck('escape_routes'), createCheck('fire_equipment')],
        [createCheck('first_aid'), createCheck('electrical')],
        [createCheck('walkways'), createCheck('substances')],
        [
          {
            id: 'passed_count',
            label: 'Checks passed',
            type: 'calculated',
            formula: buildCountFormula('pass'),
            decimals: 0,
            w: 4,
          },
          {
            id: 'failed_count',
            label: 'Checks failed',
            type: 'calculated',
            formula: buildCountFormula('fail'),
            decimals: 0,
            w: 4,
          },
          {
            id: 'score',
            label: 'Score (%)',
            type: 'calculated',
            formula: 'IF(passed_count > 0, 100 * passed_count / (passed_count + failed_count), 0)',
            decimals: 0,
            w: 4,
          },
        ],
      ),
    },
    {
      id: 'findings',
      title: 'Findings',
      showIf: 'failed_count > 0',
      fields: layOutRows(
        [
          {
            id: 'risk',
            label: 'Highest risk',
            type: 'option',
            required: true,
            options: createOptions({ low: 'Low', medium: 'Medium', high: 'High' }),
            w: 5,
          },
          {
            id: 'response',
            label: 'Immediate response',
            type: 'option',
            required: true,
            options: [
              { value: 'advice', label: 'Advice given', showIf: 'risk <> high' },
              { value: 'made_safe', label: 'Made safe' },
              { value: 'work_stopped', label: 'Work stopped', showIf: 'risk = high' },
            ],
            w: 7,
          },
        ],
        [
          {
            id: 'actions',
            label: 'Corrective actions',
            type: 'table',
            required: true,
            w: 12,
            h: 3,
            columns: [
              { id: 'action', label: 'Action', type: 'text', required: true, width: 3 },
              { id: 'responsible', label: 'Responsible', type: 'text', width: 2 },
              { id: 'due', label: 'Due', type: 'date', required: true, width: 2 },
              { id: 'done', label: 'Done', type: 'checkbox' },
            ],
          },
        ],
        [
          {
            id: 'photos',
            label: 'Photos of hazards',
            type: 'photo',
            requiredIf: 'risk = high',
            w: 12,
            h: 2,
          },
        ],
      ),
    },
    {
      id: 'sign_off',
      title: 'Sign-off',
      fields: layOutRows(
        [
          { id: 'notes', label: 'Notes', type: 'text', multiline: true, w: 8 },
          { id: 'next_inspection', label: 'Next inspection', type: 'date', w: 4 },
        ],
        [
          {
            id: 'inspector_signature',
            label: 'Inspector signature',
            type: 'signature',
            required: true,
            w: 6,
            h: 2,
          },
          {
            id: 'contact_signature',
            label: 'Site contact signature',
            type: 'signature',
            locksForm: false,
            w: 6,
          },
        ],
      ),
    },
  ],
};
