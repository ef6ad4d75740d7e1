import { parse as parseCsv } from 'csv-parse/sync';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { describe, expect, test } from 'vitest';
import { buildBaseName } from '../../src/outputs/fileNames';
import { buildDefinition } from '../support/fixtures';
import { buildOutputForm, ORGANISATION, renderFile } from './renderFixtures';

const DEFINITION = buildDefinition([
  { id: 'note' },
  { id: 'amount', type: 'number', decimals: 2 },
  { id: 'day', type: 'date' },
  { id: 'time', type: 'timestamp' },
  {
    id: 'parts',
    type: 'table',
    columns: [
      { id: 'qty', label: 'Qty', type: 'number' },
      { id: 'double', label: 'Double', type: 'calculated', formula: 'qty * 2', decimals: 2 },
    ],
  },
]);
const PARTS = [{ id: 'row1', cells: { qty: '1500' } }];

describe('XML', () => {
  async function renderXmlText(values: object, format = {}, formOverrides = {}) {
    const form = buildOutputForm(DEFINITION, { ...values }, formOverrides);
    return (await renderFile(form, { kind: 'xml', ...format })).toString();
  }

  const parseXml = (xml: string) =>
    new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', parseTagValue: false }).parse(
      xml,
    ).output;

  test.each(['ABC <&> 😀', 'R&D; &amp; ]]> "quoted"'])('round-trips %s', async note => {
    const xml = await renderXmlText({ note });

    expect(parseXml(xml).form.section.field[0].value).toBe(note);
  });

  test('stays well formed when stored text has characters that XML forbids', async () => {
    const xml = await renderXmlText({}, {}, { title: 'A\u0000B\u000bC\uffff <&> 😀' });

    expect(XMLValidator.validate(xml)).toBe(true);
    expect(parseXml(xml).form.title).toBe('ABC <&> 😀');
  });

  test('writes table rows with unformatted, calculated cells', async () => {
    const { row } = parseXml(await renderXmlText({ parts: PARTS })).form.section.field[4];

    expect(row.cell).toMatchObject([
      { id: 'qty', value: '1500' },
      { id: 'double', value: '3000.00' },
    ]);
  });

  test('includes extra data under any name', async () => {
    const xml = await renderXmlText({}, { extraData: [{ name: 'Cost <centre>', value: '7' }] });

    expect(parseXml(xml).extraData.item).toEqual({ name: 'Cost <centre>', '#text': '7' });
  });
});

describe('custom formats', () => {
  async function renderLayout(fileType: string, templateText: string, values = {}, format = {}) {
    const organisation = { ...ORGANISATION, timeZone: 'America/Los_Angeles' };
    const form = buildOutputForm(DEFINITION, values);
    const file = await renderFile(
      form,
      { kind: 'custom', fileType, templateText, ...format },
      { organisation },
    );
    return file.toString();
  }

  const renderCsvRow = async (values: object) =>
    parseCsv(await renderLayout('csv', '{{ form.values.note }},{{ form.values.amount }}', values), {
      bom: true,
    })[0];

  test('keeps commas, quotes and line breaks inside one CSV cell', async () => {
    const note = 'Müller, "Süd"\nHalle 2';

    expect(await renderCsvRow({ note })).toEqual([note, '']);
  });

  test('protects a formula in CSV but leaves a negative number a number', async () => {
    expect(await renderCsvRow({ note: '=1+1', amount: '-5.25' })).toEqual(['\t=1+1', '-5.25']);
  });

  test.each(['447911123456', '1234567890.1234567'])(
    'protects %s in CSV, whose digits a spreadsheet would not all show',
    async note => {
      expect(await renderCsvRow({ note })).toEqual([`\t${note}`, '']);
    },
  );

  test('starts CSV with a byte order mark', async () => {
    expect(await renderLayout('csv', 'a')).toBe('\ufeffa');
  });

  test.each(['html', 'xml'])('escapes markup in %s', async fileType => {
    const text = await renderLayout(fileType, '<p>{{ form.values.note }}</p>', {
      note: '<b a="&">',
    });

    expect(text).toBe('<p>&#60;b a=&#34;&#38;&#34;&#62;</p>');
  });

  test.each(['escape', 'escape_once', 'xml_escape', 'escape | raw'])(
    'escapes markup once after the filter %s',
    async filter => {
      const text = await renderLayout('html', `{{ form.values.note | ${filter} }}`, { note: '<&' });

      expect(text).toBe('&#60;&#38;');
    },
  );

  test.each(['newline_to_br', 'escape | newline_to_br', 'newline_to_br | raw'])(
    'writes line breaks as markup and the rest as text after the filter %s',
    async filter => {
      const text = await renderLayout('html', `{{ form.values.note | ${filter} }}`, {
        note: '<b>\nx',
      });

      expect(text).toBe('&#60;b&#62;<br />\nx');
    },
  );

  test('escapes a value inside a JSON string', async () => {
    const note = 'a "b"\n\\';

    const text = await renderLayout('json', '{"note": "{{ form.values.note }}"}', { note });

    expect(JSON.parse(text)).toEqual({ note });
  });

  test('writes a whole value with the json filter', async () => {
    const text = await renderLayout('json', '{{ form.values.parts | json }}', { parts: PARTS });

    expect(JSON.parse(text)).toEqual([{ qty: '1500', double: '3000.00' }]);
  });

  test('refuses JSON that does not parse', async () => {
    await expect(renderLayout('json', '{"a": }')).rejects.toMatchObject({
      code: 'invalidJsonOutput',
    });
  });

  test('offers formatted text beside stored values', async () => {
    const text = await renderLayout('text', '{{ form.text.parts[0].double }}', { parts: PARTS });

    expect(text).toBe('3,000.00');
  });

  test('reads extra data by name', async () => {
    const extraData = [{ name: 'Cost centre', value: '7' }];

    expect(await renderLayout('text', '{{ extra["Cost centre"] }}', {}, { extraData })).toBe('7');
  });

  test('keeps the day of a date in a time zone behind UTC', async () => {
    const text = await renderLayout('text', '{{ form.values.day | date: "%d/%m" }}', {
      day: '2027-03-01',
    });

    expect(text).toBe('01/03');
  });

  test("formats a timestamp in the organisation's time zone", async () => {
    const text = await renderLayout('text', '{{ form.values.time | date: "%d/%m %H:%M" }}', {
      time: '2027-03-01T08:00:00+13:00',
    });

    expect(text).toBe('28/02 11:00');
  });

  test.each(['include', 'render', 'layout'])('has no %s tag to read a file with', async tag => {
    await expect(renderLayout('text', `{% ${tag} "package.json" %}`)).rejects.toMatchObject({
      code: 'invalidOutputTemplate',
    });
  });

  test('has no tag that prints without escaping', async () => {
    await expect(renderLayout('html', '{% echo form.values.note %}')).rejects.toMatchObject({
      code: 'invalidOutputTemplate',
    });
  });

  test('names the line of a mistake', async () => {
    await expect(renderLayout('text', 'a\n{{ form | shout }}')).rejects.toMatchObject({
      details: { line: 2, reason: 'undefined filter: shout' },
    });
  });

  test('refuses a loop beyond the memory limit', async () => {
    await expect(
      renderLayout('text', '{% for i in (1..999999999) %}x{% endfor %}'),
    ).rejects.toMatchObject({ code: 'invalidOutputTemplate' });
  });

  test.each([25, 40])('refuses text that doubles %i times', async doublingCount => {
    const layout = `{% assign a = "x" %}{% for i in (1..${doublingCount}) %}{% capture a %}{{ a | raw }}{{ a | raw }}{% endcapture %}{% endfor %}{{ a | raw }}`;

    await expect(renderLayout('text', layout)).rejects.toMatchObject({ status: 422 });
  });
});

describe('file names', () => {
  test('drop path separators and header syntax but keep other text', () => {
    expect(buildBaseName(['../Müller: "Süd"\r\n', null, '東京\u202e'])).toBe('Müller Süd - 東京');
  });

  test('fit the 255 bytes that file systems allow', () => {
    const baseName = buildBaseName(['😀'.repeat(99), '東'.repeat(99), 'é'.repeat(99), '0a1b2c3d']);

    expect(Buffer.byteLength(`${baseName} - page 100.png`)).toBeLessThanOrEqual(255);
  });
});
