import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/layout/goBack';
import { usePermissions } from '@/hooks/usePermissions';
import { setPendingAction, takePendingAction } from '@/store/pendingAction';
import { showToast } from '@/store/toast';

/**
 * Closes the Paywall and runs the action that opened it when the user becomes a Supporter, by a
 * purchase, a restore or a later approval. Leaving the Paywall in any other way drops the action.
 */
export function useCloseOnUnlock(): { isAlreadySupporter: boolean } {
  const { t } = useTranslation();
  const { isSupporter } = usePermissions();
  const [isAlreadySupporter, setIsAlreadySupporter] = useState(isSupporter);
  if (isAlreadySupporter && !isSupporter) setIsAlreadySupporter(false);

  // While a legal page is on top, going back would close that page instead.
  const shouldClose = useIsFocused() && isSupporter && !isAlreadySupporter;

  const completeUnlock = useEffectEvent(() => {
    const action = takePendingAction();
    goBack();
    showToast({ message: t('paywall.messages.purchased') });
    action?.();
  });
  useEffect(() => {
    if (shouldClose) completeUnlock();
  }, [shouldClose]);

  useEffect(() => () => setPendingAction(null), []);

  return { isAlreadySupporter };
}
