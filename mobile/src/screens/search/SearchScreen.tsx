import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SEARCH_QUERY_LENGTH } from '@/api/generated/constants';
import { useLogAgain } from '@/components/quickAdd/useLogAgain';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/fields/SearchField';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { removeUnfinishedSyllable } from '@/domain/entries/search';
import { useToday } from '@/hooks/useClock';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { SearchResults } from './SearchResults';

const DEBOUNCE_MS = 200;

export function SearchScreen() {
  const { t } = useTranslation();
  const logAgain = useLogAgain(useToday());
  // The field keeps the text as typed, because a changed value would end the composition.
  const [text, setText] = useState('');
  const query = useDebouncedValue(removeUnfinishedSyllable(text).trim(), DEBOUNCE_MS);
  return (
    <StackScreen
      area="meal"
      title={t('search.title')}
      isScrollable={query === ''}
      pinnedControl={
        <SearchField
          label={t('search.placeholder')}
          value={text}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          onChange={setText}
        />
      }
    >
      {query === '' ? (
        <EmptyState
          icon="text-search"
          area="meal"
          title={t('search.startTitle')}
          message={t('search.startMessage')}
        />
      ) : (
        <SearchResults key={query} query={query} logAgain={logAgain} />
      )}
    </StackScreen>
  );
}
