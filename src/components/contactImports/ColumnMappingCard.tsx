import { formatCount } from '@worksprig/core/common';
import {
  getColumnTarget,
  listMappedColumns,
  setColumnTarget,
  type ContactImport,
  type ImportMapping,
  type ImportPreview,
} from '@worksprig/core/contactImports';
import { useState } from 'react';
import { useCustomFieldNames } from '../../hooks/contacts/useContacts';
import { useFormField } from '../../hooks/useFormField';
import { Button, Card, Notice, RowGroup } from '../ui';
import { ColumnRow } from './ColumnRow';

const MAX_UNFOLDED_COLUMN_COUNT = 10;

interface ColumnMappingCardProps {
  draft: ContactImport;
  preview: ImportPreview | undefined;
}

export function ColumnMappingCard({ draft, preview }: ColumnMappingCardProps) {
  const { columns, suppressionColumns } = draft;
  const {
    value: mapping,
    error,
    setValue: setMapping,
  } = useFormField<ImportMapping>('mapping');
  const customFieldNames = useCustomFieldNames();
  const [showsAllColumns, setShowsAllColumns] = useState(
    columns.length <= MAX_UNFOLDED_COLUMN_COUNT || !draft.mapping.email,
  );

  const suggestedColumns = listMappedColumns(draft.mapping);
  const otherColumns = columns.filter(name => !suggestedColumns.includes(name));
  const visibleColumns = [
    ...columns.filter(name => suggestedColumns.includes(name)),
    ...(showsAllColumns ? otherColumns : []),
  ];

  return (
    <Card title="Columns">
      {error ? <Notice status="danger" message={error} /> : null}
      <RowGroup>
        {visibleColumns.map(name => (
          <ColumnRow
            key={name}
            name={name}
            examples={preview?.columns[columns.indexOf(name)]?.examples}
            target={getColumnTarget(mapping, name)}
            customFieldNames={customFieldNames}
            isSuppressionColumn={suppressionColumns.includes(name)}
            onChange={target =>
              setMapping(setColumnTarget(mapping, name, target))
            }
          />
        ))}
      </RowGroup>
      {!showsAllColumns && otherColumns.length > 0 && (
        <Button
          label={`Show ${formatCount(otherColumns.length, 'column')} left out`}
          variant="link"
          onPress={() => setShowsAllColumns(true)}
        />
      )}
    </Card>
  );
}
