import type { Snapshot } from '@/lib/api/types';

export type NamedSecurity = Pick<Snapshot, 'symbol' | 'shortName' | 'localName' | 'localLanguage'>;

function getPrimarySubtag(languageTag: string): string {
  return languageTag.slice(0, 2);
}

/** Returns the local name for a reader of its language, in either Chinese script, else the English one. */
export function getDisplayName(security: NamedSecurity, language: string): string {
  const { localName, localLanguage, shortName } = security;
  if (localName === null || localLanguage === null) return shortName;
  return getPrimarySubtag(localLanguage) === getPrimarySubtag(language) ? localName : shortName;
}

export function hasNumericCode(symbol: string): boolean {
  return /^\d.*\.(HK|SS|SZ|T|KS|KQ|TW|TWO|SR)$/.test(symbol);
}

/** Returns the two lines of a row or header. A numeric code follows the name; any other symbol leads. */
export function getSecurityLabels(
  security: NamedSecurity,
  language: string,
): { title: string; subtitle: string } {
  const name = getDisplayName(security, language);
  return hasNumericCode(security.symbol)
    ? { title: name, subtitle: security.symbol }
    : { title: security.symbol, subtitle: name };
}
