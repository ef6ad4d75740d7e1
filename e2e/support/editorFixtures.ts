import type { Field, TemplateDefinition } from '@triplicate/form-engine';
import sharp from 'sharp';
import { publishTemplate } from '../../dev/demo/templates';
import type { ApiClient } from '../../src/services/api/ApiClient';
import type { FormDetail } from '../../src/services/api/apiTypes';
import { stackFields } from './acceptanceTemplates';
import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';

/** Presses Submit, and returns the form as the server has stored it. */
export async function submitAndLoadForm(app: AppDriver, api: ApiClient): Promise<FormDetail> {
  const [response] = await Promise.all([
    app.page.waitForResponse('**/forms/*/submit'),
    app.pressButton('Submit'),
  ]);
  expect(response.status()).toBe(200);
  return api.get('/forms/{id}', { path: { id: (await response.json()).id } });
}

export function defineSections(...sections: Omit<Field, 'layout'>[][]): TemplateDefinition {
  return {
    signLockedFieldIds: [],
    sections: sections.map((fields, index) => ({
      id: `section${index + 1}`,
      title: `Part ${index + 1}`,
      fields: stackFields(fields),
    })),
  };
}

const PAPER_FIELDS = [
  { id: 'site', label: 'Site', type: 'text', required: true },
  { id: 'pressure', label: 'Pressure', type: 'number' },
  { id: 'tested_on', label: 'Tested on', type: 'date' },
  { id: 'sealed', label: 'Sealed', type: 'checkbox' },
  { id: 'result', label: 'Result', type: 'option' },
  { id: 'tester', label: 'Tester', type: 'signature' },
] as const;

const PAPER_SIZE = { width: 595, height: 842 };

/** Imports a drawn scan with one printed box per field, and publishes it as "Pressure test". */
export async function publishPaperTemplate(adminApi: ApiClient): Promise<void> {
  const getRect = (index: number, x = 180, width = 360) => ({
    x,
    y: 110 + 44 * index,
    width,
    height: 30,
  });
  const options = ['Pass', 'Fail'].map((label, index) => ({
    value: label.toLowerCase(),
    label,
    pageRect: getRect(4, 180 + 120 * index, 30),
  }));
  const fields = PAPER_FIELDS.map((field, index) => ({
    ...field,
    pageRect: field.type === 'checkbox' ? getRect(index, 180, 30) : getRect(index),
    ...(field.type === 'option' && { options }),
  }));
  const boxes = [...fields.filter(field => field.type !== 'option'), ...options].map(
    ({ label, pageRect: { x, y, width, height } }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="black"/>
       <text x="${x - 10}" y="${y + 20}" font-size="13" text-anchor="end">${label}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" font-family="serif"
    width="${PAPER_SIZE.width}" height="${PAPER_SIZE.height}">
    <rect width="100%" height="100%" fill="white"/>
    <text x="55" y="70" font-size="22" font-weight="bold">Pressure test certificate</text>
    ${boxes.join('')}</svg>`;
  const { id: documentId } = await adminApi.upload('/documents', {
    query: { fileName: 'scan.png' },
    bytes: await sharp(Buffer.from(svg), { density: 200 }).png().toBuffer(),
    contentType: 'application/octet-stream',
  });

  const definition = defineSections([...fields, { id: 'photos', label: 'Photos', type: 'photo' }]);
  definition.sections[0].page = { documentId, pageIndex: 0, ...PAPER_SIZE };
  await publishTemplate(adminApi, { name: 'Pressure test', definition });
}
