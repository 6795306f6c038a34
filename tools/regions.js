import { countries } from 'countries-list';
import { getCalendars, getLocales } from 'expo-localization';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import moment from 'moment-timezone';

export const getCountryName = (countryCode) => countries[countryCode]?.name ?? countryCode;

export const getCountryCurrency = (countryCode) => countries[countryCode]?.currency[0];

export const getTimeZoneName = (timeZone) => timeZone.split('/').pop().replaceAll('_', ' ');

export const getDeviceRegion = () => {
  const { regionCode, currencyCode } = getLocales()[0];
  const { timeZone } = getCalendars()[0];
  const country = countries[regionCode] ? regionCode : 'US';
  return {
    country,
    currency: currencyCode ?? getCountryCurrency(country) ?? 'USD',
    timeZone: moment.tz.zone(timeZone ?? '')?.name ?? 'UTC',
  };
};

export const listCountryOptions = () =>
  sortBy(
    Object.entries(countries).map(([value, { name }]) => ({ value, label: name })),
    'label',
  );

// A currency code starts with its issuer's country code, and that country is listed first.
const listCurrencyCountries = (currency) =>
  sortBy(
    Object.keys(countries).filter((code) => getCountryCurrency(code) === currency),
    (code) => !currency.startsWith(code),
  );

export const listCurrencyOptions = () =>
  uniq(Object.keys(countries).map(getCountryCurrency).filter(Boolean))
    .sort()
    .map((value) => ({
      value,
      label: value,
      detail: listCurrencyCountries(value).map(getCountryName).join(', '),
    }));

export const listTimeZoneOptions = () => {
  const timeZones = uniq(moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code)));
  const options = ['UTC', ...timeZones].map((value) => ({
    value,
    label: getTimeZoneName(value),
    detail: `${value.split('/')[0]} · GMT${moment.tz(value).format('Z')}`,
  }));
  return sortBy(options, 'label');
};
