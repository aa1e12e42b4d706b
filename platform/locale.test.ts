import { getLocales } from 'expo-localization';
import { phoneLocale } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [
    { languageTag: 'de-DE', currencyCode: 'CHF' },
    { tags: ['de-DE'], currency: 'CHF' },
  ],
  [
    { languageTag: 'en-US-u-ca-buddhist', currencyCode: null },
    { tags: ['en-US'], currency: 'USD' },
  ],
  [
    { languageTag: 'fr', currencyCode: null },
    { tags: ['fr'], currency: 'EUR' },
  ],
])('the phone’s locale %j gives %j', (locale, expected) => {
  getLocales.mockReturnValue([locale]);
  expect(phoneLocale()).toEqual(expected);
});
