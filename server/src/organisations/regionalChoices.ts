import type { RegionalChoices } from './schemas';

/** Locales that write Latin digits, which every output font has. */
const LOCALES = `cs-CZ da-DK de-AT de-CH de-DE el-GR en-AU en-CA en-GB en-IE en-IN en-NZ en-SG en-US
  en-ZA es-ES es-MX fi-FI fr-BE fr-CA fr-CH fr-FR he-IL hu-HU id-ID it-IT ja-JP ko-KR nb-NO nl-BE
  nl-NL pl-PL pt-BR pt-PT ro-RO ru-RU sv-SE tr-TR uk-UA vi-VN zh-CN`.split(/\s+/);

/** ICU identifies these zones by a city's former name, which users would not search for. */
const CITY_NAMES = new Map([
  ['Asmera', 'Asmara'],
  ['Calcutta', 'Kolkata'],
  ['Godthab', 'Nuuk'],
  ['Katmandu', 'Kathmandu'],
  ['Kiev', 'Kyiv'],
  ['Rangoon', 'Yangon'],
  ['Saigon', 'Ho Chi Minh City'],
]);

const SAMPLE_DATE = new Date('2030-12-31T12:00:00Z');
const SAMPLE_NUMBER = 1234.56;

function describeTimeZone(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return parts.find(part => part.type === 'timeZoneName')?.value ?? '';
}

function describeLocale(locale: string): string {
  const date = SAMPLE_DATE.toLocaleDateString(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  return `${date} · ${SAMPLE_NUMBER.toLocaleString(locale)}`;
}

function buildRegionalChoices(): RegionalChoices {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  const localeNames = new Intl.DisplayNames('en', {
    type: 'language',
    languageDisplay: 'standard',
  });
  return {
    timeZones: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].map(value => ({
      value,
      label: value
        .split('/')
        .map(name => CITY_NAMES.get(name) ?? name.replaceAll('_', ' '))
        .join(' / '),
      description: describeTimeZone(value),
    })),
    currencies: Intl.supportedValuesOf('currency').map(value => ({
      value,
      label: `${currencyNames.of(value)} (${value})`,
    })),
    locales: LOCALES.map(value => ({
      value,
      label: localeNames.of(value) ?? value,
      description: describeLocale(value),
    })).sort((first, second) => first.label.localeCompare(second.label)),
  };
}

let regionalChoices: RegionalChoices | undefined;

/** Served to the app because Hermes cannot list time zones or name currencies. */
export function getRegionalChoices(): RegionalChoices {
  regionalChoices ??= buildRegionalChoices();
  return regionalChoices;
}
