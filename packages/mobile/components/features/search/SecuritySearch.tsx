import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';

import type { ResultActions } from './ResultsCard';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { Suggestions } from './Suggestions';

/** A search field over its results. The screen that mounts it decides what a result does. */
export function SecuritySearch(actions: ResultActions): ReactElement {
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <>
      <View className="px-3 pb-2.5">
        <SearchField text={text} onChange={setText} />
      </View>
      <ScreenScrollView>
        {query === '' ? (
          <Suggestions {...actions} />
        ) : (
          <SearchResults text={query} onClear={() => setText('')} {...actions} />
        )}
      </ScreenScrollView>
    </>
  );
}
