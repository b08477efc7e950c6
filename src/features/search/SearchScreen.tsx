import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useGoBack } from '@/features/navigation/use-go-back';

import { SearchView } from './SearchView';
import { useSearch } from './use-search';

export function SearchScreen(): ReactNode {
  const goBack = useGoBack();
  const search = useSearch({ isVisible: useIsFocused() });
  return <SearchView {...search} onCancel={goBack} />;
}
