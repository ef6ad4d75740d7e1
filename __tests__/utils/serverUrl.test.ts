import { parseServerUrl } from '../../src/utils/serverUrl';

test.each([
  'forms.example.com',
  ' HTTPS://Forms.Example.com/ ',
  'https://forms.example.com:443',
  'https://forms.example.com/app/inbox',
])('normalises "%s" to one origin', text => {
  expect(parseServerUrl(text)).toBe('https://forms.example.com');
});

test('keeps an explicit scheme and port', () => {
  expect(parseServerUrl('http://localhost:3000')).toBe('http://localhost:3000');
});

test.each(['', 'my server', 'ftp://example.com', 'sam@example.com'])('rejects "%s"', text => {
  expect(parseServerUrl(text)).toBeNull();
});
