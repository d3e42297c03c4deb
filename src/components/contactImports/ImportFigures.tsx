import { formatNumber } from '@worksprig/core/common';
import type { ImportCounts } from '@worksprig/core/contactImports';
import { useIsWide } from '../../hooks/useIsWide';
import { FigureCard, Grid } from '../ui';

export function ImportFigures({ counts }: { counts: ImportCounts }) {
  return (
    <Grid columnCount={useIsWide() ? 4 : 2}>
      <FigureCard
        label="Created"
        value={formatNumber(counts.created)}
        caption="New contacts"
        icon="account-plus-outline"
        status="success"
      />
      <FigureCard
        label="Updated"
        value={formatNumber(counts.updated)}
        caption="Already here"
        icon="pencil-outline"
        status="info"
      />
      <FigureCard
        label="Repeated"
        value={formatNumber(counts.repeated)}
        caption="First row kept"
        icon="repeat"
        status="neutral"
      />
      <FigureCard
        label="Skipped"
        value={formatNumber(counts.skipped)}
        caption="Not imported"
        icon="alert-outline"
        status="warning"
      />
    </Grid>
  );
}
