import type { NavigationProp, RouteProp } from '@react-navigation/native';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { ProjectFilter } from '../../domain/summaries';
import type { TabParams } from '../../navigation/routes';

/** The selected chip and the search text of the Projects tab. */
export function useProjectFilters() {
  const navigation = useNavigation<NavigationProp<TabParams, 'Projects'>>();
  const requestedFilter =
    useRoute<RouteProp<TabParams, 'Projects'>>().params?.filter;
  const [filter, setFilter] = useState<ProjectFilter>(requestedFilter ?? 'all');
  const [searchText, setSearchText] = useState('');

  const showOnly = useCallback((nextFilter: ProjectFilter) => {
    setFilter(nextFilter);
    setSearchText('');
  }, []);

  useEffect(() => {
    if (requestedFilter) {
      showOnly(requestedFilter);
      // Cleared, so that the next notification tap is a change again.
      navigation.setParams({ filter: undefined });
    }
  }, [requestedFilter, navigation, showOnly]);

  return { filter, setFilter, searchText, setSearchText, showOnly };
}
