import { useNavigation } from '@react-navigation/native';
import { CONSENT_LABELS, type ContactFilter } from '@worksprig/core/contacts';
import { useSegmentOptions, useTags } from '../../hooks/contacts/useContacts';
import { buildOptions, Button, FilterPill, Pill, PillRow } from '../ui';

export function ContactFilters({
  filter,
  onChange,
}: {
  filter: ContactFilter;
  onChange(filter: ContactFilter): void;
}) {
  const navigation = useNavigation();
  const tagOptions = useTags().map(tag => ({ value: tag, label: tag }));
  return (
    <PillRow>
      <Pill
        label="All"
        isSelected={!Object.values(filter).some(Boolean)}
        onPress={() => onChange({})}
      />
      <FilterPill
        label="Segment"
        options={useSegmentOptions()}
        value={filter.segmentId}
        onChange={segmentId => onChange({ ...filter, segmentId })}
        renderFooter={closeSheet => (
          <Button
            label="Manage segments"
            variant="secondary"
            onPress={() => {
              closeSheet();
              navigation.navigate('Segments');
            }}
          />
        )}
      />
      <FilterPill
        label="Tag"
        options={tagOptions}
        value={filter.tag}
        onChange={tag => onChange({ ...filter, tag })}
      />
      <FilterPill
        label="Consent"
        options={buildOptions(CONSENT_LABELS)}
        value={filter.consent}
        onChange={consent => onChange({ ...filter, consent })}
      />
    </PillRow>
  );
}
