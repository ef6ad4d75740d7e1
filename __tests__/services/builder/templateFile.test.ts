import { encodeUtf8 } from '../../../src/services/api/utf8';
import { createTemplateFile, readTemplateFile } from '../../../src/services/builder/templateFile';
import { timesheet } from '../../support/templateDrafts';

const draft = { name: '../Prüfung: 東京', description: '', definition: timesheet };
const bundle = {
  draft,
  documents: [{ documentId: 'a', pageIndexes: [2], bytes: Uint8Array.of(0, 255, 37) }],
};

test('reads back an exported template', () => {
  expect(readTemplateFile(createTemplateFile(bundle))).toEqual(bundle);
});

test('reads a file that has no documents, as version 1.0 exports it', () => {
  const bytes = encodeUtf8(JSON.stringify({ format: 'triplicate-template-1', ...draft }));

  expect(readTemplateFile({ fileName: 'a.json', mimeType: 'application/json', bytes })).toEqual({
    draft,
    documents: [],
  });
});

test('keeps path characters out of the file name', () => {
  expect(createTemplateFile(bundle).fileName).toBe('Prüfung 東京.json');
});

test.each(['', 'null', '{"name":"A"}', '%PDF-1.7'])('refuses the content %j', content => {
  const file = { fileName: 'a.json', mimeType: 'application/json', bytes: encodeUtf8(content) };

  expect(() => readTemplateFile(file)).toThrow(
    expect.objectContaining({ code: 'invalidTemplateFile' }),
  );
});
