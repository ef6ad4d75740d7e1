import { encodeUtf8 } from '../../../src/services/api/utf8';
import { createTemplateFile, readTemplateFile } from '../../../src/services/builder/templateFile';
import { timesheet } from '../../support/templateDrafts';

const draft = { name: '../Prüfung: 東京', description: '', definition: timesheet };

test('reads back an exported template', () => {
  expect(readTemplateFile(createTemplateFile(draft))).toEqual(draft);
});

test('keeps path characters out of the file name', () => {
  expect(createTemplateFile(draft).fileName).toBe('Prüfung 東京.json');
});

test.each(['', 'null', '{"name":"A"}', '%PDF-1.7'])('refuses the content %j', content => {
  const file = { fileName: 'a.json', mimeType: 'application/json', bytes: encodeUtf8(content) };

  expect(() => readTemplateFile(file)).toThrow(
    expect.objectContaining({ code: 'invalidTemplateFile' }),
  );
});
