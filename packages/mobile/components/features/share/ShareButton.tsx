import { useQueryClient } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { getMarketQueryKey } from '@/hooks/useMarketData';
import { usePermissions } from '@/hooks/usePermissions';
import { usePlanGate } from '@/hooks/usePlanGate';
import type { MarketId } from '@/lib/api/types';
import type { MapData } from '@/lib/market/mapData';
import type { MarketData } from '@/lib/market/types';
import type { ZoomPath } from '@/lib/treemap/types';

import { SharePreview } from './SharePreview';

interface ShareButtonProps {
  marketId: MarketId;
  /** The button is disabled until there is a map to share. */
  data: MapData | undefined;
  zoomPath: ZoomPath;
}

export function ShareButton({ marketId, data, zoomPath }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { canShare } = usePermissions();
  const runIfAllowed = usePlanGate();
  // Read without an observer, whose options would replace those of the Map's query.
  const returns = useQueryClient().getQueryData<MarketData>(getMarketQueryKey(marketId))?.returns;
  const [isOpen, setIsOpen] = useState(false);
  const title = t('share.title');

  return (
    <>
      <IconButton
        icon={Share}
        label={canShare ? title : t('common.lockedOption', { name: title })}
        isDisabled={!data?.securities.length}
        onPress={() => runIfAllowed(canShare, 'share', () => setIsOpen(true))}
      />
      <Sheet isOpen={isOpen && canShare} onClose={() => setIsOpen(false)} title={title}>
        {data && returns && <SharePreview map={{ marketId, data, returns, zoomPath }} />}
      </Sheet>
    </>
  );
}
