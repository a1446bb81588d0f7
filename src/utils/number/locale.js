// How each locale writes numbers. A table of our own, since the engine also runs where there is no Intl.
const POINT = { decimal: '.', group: ',' };
const COMMA = { decimal: ',', group: '.' };
const COMMA_AND_SPACE = { decimal: ',', group: ' ' };

const BY_LANGUAGE = {
  de: COMMA,
  es: COMMA,
  id: COMMA,
  it: COMMA,
  pt: COMMA,
  tr: COMMA,
  vi: COMMA,
  fr: COMMA_AND_SPACE,
  ru: COMMA_AND_SPACE,
};
const POINT_REGIONS = /^(es-(MX|US|GT|HN|NI|SV|PA|DO|PR|PE|419)|de-(CH|LI)|it-CH)$/;

/** The {decimal, group} marks of a BCP-47 tag. */
export function numberMarks(locale = 'en') {
  return POINT_REGIONS.test(locale) ? POINT : (BY_LANGUAGE[locale.slice(0, 2)] ?? POINT);
}
