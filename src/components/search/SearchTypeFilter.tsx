import { SEARCH_TYPES, type SearchType } from '@worksprig/core/search';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Pill, PillRow } from '../ui';
import { SEARCH_TYPE_DETAILS } from './searchTypeDetails';

interface SearchTypeFilterProps {
  /** Undefined for every type. */
  type: SearchType | undefined;
  onChange(type: SearchType | undefined): void;
}

export function SearchTypeFilter({ type, onChange }: SearchTypeFilterProps) {
  const pills = [undefined, ...SEARCH_TYPES].map(option => (
    <Pill
      key={option ?? 'all'}
      label={option ? SEARCH_TYPE_DETAILS[option].label : 'All'}
      isSelected={option === type}
      onPress={() => onChange(option)}
    />
  ));
  // A mouse cannot scroll a row sideways.
  return useIsWide() ? (
    <View className="flex-row flex-wrap gap-2">{pills}</View>
  ) : (
    <PillRow>{pills}</PillRow>
  );
}
