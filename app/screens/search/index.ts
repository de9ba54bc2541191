import type { AppFeature } from '@/app/appFeature';
import type { SearchType } from '@/src/services/api/generated';
import { SearchButton } from './components/SearchButton';
import { SearchResultsScreen } from './SearchResultsScreen';
import { SearchScreen } from './SearchScreen';

export type SearchParamList = {
  Search: undefined;
  SearchResults: { type: SearchType; searchText: string; conversationId?: string };
};

export const searchFeature: AppFeature = {
  screens: {
    Search: { component: SearchScreen },
    SearchResults: { component: SearchResultsScreen },
  },
  headerButtons: [{ order: 10, Component: SearchButton }],
};
