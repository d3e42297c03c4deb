import type { DesignSummary } from '@worksprig/core/designs';
import { useState } from 'react';
import { View } from 'react-native';
import { DesignListItem } from '../../components/designs/DesignListItem';
import { RenameDesignSheet } from '../../components/designs/RenameDesignSheet';
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  Page,
  PagedList,
  Pill,
  PillRow,
  SearchInput,
} from '../../components/ui';
import { useCardColumnCount } from '../../hooks/designs/useCardColumnCount';
import { useDesignActions } from '../../hooks/designs/useDesignActions';
import { useDesigns } from '../../hooks/designs/useDesigns';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/routeParams';

const KIND_FILTERS = [
  { label: 'All', kind: undefined },
  { label: 'Graphics', kind: 'graphic' },
  { label: 'Decks', kind: 'deck' },
] as const;

export function DesignsScreen({ navigation }: ScreenProps<'Designs'>) {
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<DesignSummary['kind']>();
  const [menuDesign, setMenuDesign] = useState<DesignSummary>();
  const [renamedDesign, setRenamedDesign] = useState<DesignSummary>();
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const designs = useDesigns({ q, kind });
  const { renameDesign, duplicateDesign, deleteDesign } = useDesignActions();
  const columnCount = useCardColumnCount();

  const hasNoDesigns = !q && !kind && designs.items?.length === 0;
  const openNewDesign = () => navigation.navigate('NewDesign');

  return (
    <Page
      title="Design"
      subtitle="Graphics and slide decks"
      layout="fill"
      actions={
        !hasNoDesigns && (
          <IconButton
            icon="plus"
            label="New design"
            variant="primary"
            onPress={openNewDesign}
          />
        )
      }
    >
      {!hasNoDesigns && (
        <View className="gap-3 px-4 pt-3">
          <SearchInput
            placeholder="Search designs"
            value={searchText}
            onChange={setSearchText}
          />
          <PillRow>
            {KIND_FILTERS.map(filter => (
              <Pill
                key={filter.label}
                label={filter.label}
                isSelected={filter.kind === kind}
                onPress={() => setKind(filter.kind)}
              />
            ))}
          </PillRow>
        </View>
      )}
      <PagedList
        query={designs}
        columnCount={columnCount}
        renderRow={design => (
          <DesignListItem
            design={design}
            onOpen={() =>
              navigation.navigate('DesignEditor', { id: design.id })
            }
            onOpenMenu={() => setMenuDesign(design)}
          />
        )}
        empty={
          hasNoDesigns ? (
            <EmptyState
              icon="palette-outline"
              title="No designs yet"
              message="Make a post, a poster or a slide deck, from a template or a blank page."
            >
              <Button label="New design" icon="plus" onPress={openNewDesign} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="magnify"
              title="No design matches"
              message="Try other words, or choose All."
            />
          )
        }
      />
      {menuDesign && (
        <ActionSheet
          title={menuDesign.title}
          actions={[
            {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: () => setRenamedDesign(menuDesign),
            },
            {
              label: 'Duplicate',
              icon: 'content-copy',
              onPress: () => duplicateDesign(menuDesign),
            },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deleteDesign(menuDesign),
            },
          ]}
          onClose={() => setMenuDesign(undefined)}
        />
      )}
      {renamedDesign && (
        <RenameDesignSheet
          title={renamedDesign.title}
          onRename={title => renameDesign(renamedDesign, title)}
          onClose={() => setRenamedDesign(undefined)}
        />
      )}
    </Page>
  );
}
