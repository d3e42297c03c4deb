import {
  MAX_FIELD_COUNT,
  type AgreementField,
} from '@worksprig/core/agreements';
import { formatNumber } from '@worksprig/core/common';
import { generateId } from '../../api/generateId';
import { showErrorToast } from '../../components/ui';
import { useFormField } from '../useFormField';

function isSamePosition(
  first: AgreementField,
  second: AgreementField,
): boolean {
  return (
    first.page === second.page && first.x === second.x && first.y === second.y
  );
}

export function useDraftFields() {
  const { value: fields, setValue: setFields } =
    useFormField<AgreementField[]>('fields');

  function addFields(newFields: AgreementField[]) {
    if (fields.length + newFields.length > MAX_FIELD_COUNT) {
      showErrorToast(
        `An agreement can have up to ${formatNumber(MAX_FIELD_COUNT)} fields.`,
      );
    } else {
      setFields([...fields, ...newFields]);
    }
  }

  return {
    fields,
    addFields,
    updateField: (id: string, changes: Partial<AgreementField>) =>
      setFields(
        fields.map(field =>
          field.id === id ? { ...field, ...changes } : field,
        ),
      ),
    removeField: (id: string) =>
      setFields(fields.filter(field => field.id !== id)),
    copyToEveryPage(field: AgreementField, pageCount: number) {
      const copies = Array.from({ length: pageCount }, (_, index) => ({
        ...field,
        id: generateId(),
        page: index + 1,
      }));
      addFields(
        copies.filter(
          copy => !fields.some(other => isSamePosition(copy, other)),
        ),
      );
    },
  };
}
