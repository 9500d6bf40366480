import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormatter } from '@/hooks/useFormatter';
import { REFRESH_INTERVAL_MS } from '@/lib/market/freshness';
import { useServices } from '@/services/ServicesProvider';
import { loadWidgetDocument } from '@/widgets/loadWidgetDocument';
import { LOCK_SCREEN_PRESET } from '@/widgets/preset';

import { LockScreenShapes } from './LockScreenShapes';
import { Wallpaper } from './Wallpaper';

/** Shows the document that the Lock Screen widgets receive, once that has values. */
export function LockScreenPreview(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { tag } = useFormatter();
  const { data: document } = useQuery({
    queryKey: ['lockScreenDocument', tag],
    queryFn: () => loadWidgetDocument(services, LOCK_SCREEN_PRESET, []),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  if (!document?.values) return null;
  return (
    <>
      <SectionTitle>{t('widgets.lockScreen')}</SectionTitle>
      <Wallpaper>
        <LockScreenShapes document={document} values={document.values} />
      </Wallpaper>
    </>
  );
}
