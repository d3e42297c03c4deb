import {
  exportDesign,
  listDesigns,
  type DesignSummary,
  type ExportFormat,
} from '@worksprig/core/designs';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import {
  Button,
  EmptyState,
  Grid,
  Notice,
  QueryView,
  SearchInput,
  Sheet,
  Spinner,
  useOfflineReason,
} from '../ui';
import { DesignCard } from './DesignCard';
import { describeFormat } from './formatLabels';

const PAGE_SIZE = 12;

interface DesignPickerSheetProps {
  /** `png` exports the first slide, and `pdf` all slides. */
  format: ExportFormat;
  /** Receives the exported file. The sheet then calls `onClose`. */
  onPick(fileId: string, design: DesignSummary): void;
  onClose(): void;
}

/** Lets the user choose a design, and exports it. */
export function DesignPickerSheet({
  format,
  onPick,
  onClose,
}: DesignPickerSheetProps) {
  const call = useApiCall();
  const offlineReason = useOfflineReason(exportDesign);
  const [searchText, setSearchText] = useState('');
  const [pickedId, setPickedId] = useState<string>();
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const designs = usePagedQuery(
    listDesigns,
    { q, limit: PAGE_SIZE },
    { isCached: !q, keepsPreviousData: true },
  );

  const pickDesign = useAction(async (design: DesignSummary) => {
    setPickedId(design.id);
    const { fileId } = await call(exportDesign, { id: design.id, format });
    onPick(fileId, design);
    onClose();
  });

  return (
    <Sheet title="Choose a design" onClose={onClose}>
      {offlineReason ? (
        <Notice status="warning" message={offlineReason} />
      ) : null}
      <SearchInput
        placeholder="Search designs"
        value={searchText}
        onChange={setSearchText}
      />
      <QueryView query={{ ...designs, data: designs.items }}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="palette-outline"
              title={q ? 'No design matches' : 'No designs yet'}
              message={
                q
                  ? 'Try other words.'
                  : 'Make one under Design, and it will show here.'
              }
            />
          ) : (
            <Grid columnCount={2}>
              {items.map(design => (
                <DesignCard
                  key={design.id}
                  title={design.title}
                  subtitle={describeFormat(design, design.slideCount)}
                  slide={design.firstSlide}
                  slideSize={design}
                  action={
                    pickDesign.isPending &&
                    design.id === pickedId && <Spinner />
                  }
                  isDisabled={
                    pickDesign.isPending || offlineReason !== undefined
                  }
                  onPress={() => pickDesign.run(design)}
                />
              ))}
            </Grid>
          )
        }
      </QueryView>
      {designs.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => designs.loadNextPage?.()}
        />
      )}
    </Sheet>
  );
}
