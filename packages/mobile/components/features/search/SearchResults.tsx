import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SecurityRowsSkeleton } from '@/components/shared/SecurityRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';

import { type ResultActions, ResultsCard } from './ResultsCard';
import { useSearchResults } from './useSearchResults';

type SearchResultsProps = ResultActions & { text: string; onClear: () => void };

export function SearchResults({ text, onClear, ...actions }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { results, isOffline, retry } = useSearchResults(text);
  if (!results) return <SecurityRowsSkeleton rowCount={5} />;
  return (
    <>
      {isOffline && (
        <Notice
          icon={CloudOff}
          message={t('search.offline')}
          action={{ label: t('common.retry'), onPress: () => void retry() }}
        />
      )}
      {results.length > 0 ? (
        <ResultsCard securities={results} {...actions} />
      ) : (
        // The wrapper keeps the message at the top, above the keyboard.
        <View>
          <EmptyState
            icon={SearchX}
            title={t('search.noResults.title')}
            message={t('search.noResults.message')}
            action={{ label: t('search.clear'), onPress: onClear }}
          />
        </View>
      )}
    </>
  );
}
