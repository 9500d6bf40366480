import { getDisplayName, hasNumericCode, type NamedSecurity } from '@/lib/market/securityNames';

/** The suffix of a non-US exchange. A US share class, as in `BRK.B`, does not match. */
const EXCHANGE_SUFFIX = /\.(L|[A-Z]{2,3})$/;

/**
 * Returns a function that gives the title of a tile among `securities`: the short name for a
 * numeric code, else the symbol. The exchange suffix is kept only beside US symbols, where `BA`
 * and `BA.L` can both appear.
 */
export function createTitleReader(
  securities: readonly NamedSecurity[],
  language: string,
): (security: NamedSecurity) => string {
  const hidesSuffix = securities.every(({ symbol }) => EXCHANGE_SUFFIX.test(symbol));
  return (security) => {
    if (hasNumericCode(security.symbol)) return getDisplayName(security, language);
    return hidesSuffix ? security.symbol.replace(EXCHANGE_SUFFIX, '') : security.symbol;
  };
}
