import type { ParseKeys, TFunction } from 'i18next';

/** Translates an industry or ETF category. One that no catalog has is shown as the server sent it. */
export function getIndustryName(t: TFunction, industry: string | null): string {
  if (industry === null) return t('market.sectors.other');
  const slug = industry
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
  if (slug === '') return industry;
  // The default value is empty so that i18next never interpolates the server's text.
  return t(`industries.${slug}` as ParseKeys, { defaultValue: '' }) || industry;
}
