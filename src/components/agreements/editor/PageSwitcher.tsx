import type { AgreementField } from '@worksprig/core/agreements';
import { formatCount } from '@worksprig/core/common';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, OptionSheet, Text, Touchable } from '../../ui';

interface PageSwitcherProps {
  pageNumber: number;
  pageCount: number;
  fields: AgreementField[];
  onChange(pageNumber: number): void;
}

function listPageOptions(pageCount: number, fields: AgreementField[]) {
  return Array.from({ length: pageCount }, (_, index) => {
    const fieldCount = fields.filter(field => field.page === index + 1).length;
    return {
      value: String(index + 1),
      label: `Page ${index + 1}`,
      description:
        fieldCount > 0 ? formatCount(fieldCount, 'field') : undefined,
    };
  });
}

export function PageSwitcher({
  pageNumber,
  pageCount,
  fields,
  onChange,
}: PageSwitcherProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <View className="flex-1 flex-row items-center">
      <IconButton
        icon="chevron-left"
        label="Previous page"
        variant="plain"
        isDisabled={pageNumber === 1}
        onPress={() => onChange(pageNumber - 1)}
      />
      <Touchable
        aria-label={`Page ${pageNumber} of ${pageCount}`}
        className="min-h-11 min-w-11 shrink items-center justify-center"
        onPress={() => setIsChoosing(true)}
      >
        <Text
          variant="label"
          numberOfLines={1}
        >{`${pageNumber} of ${pageCount}`}</Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Next page"
        variant="plain"
        isDisabled={pageNumber === pageCount}
        onPress={() => onChange(pageNumber + 1)}
      />
      {isChoosing && (
        <OptionSheet
          title="Go to page"
          options={listPageOptions(pageCount, fields)}
          selectedValues={[String(pageNumber)]}
          onClose={() => setIsChoosing(false)}
          onSelect={value => {
            onChange(Number(value));
            setIsChoosing(false);
          }}
        />
      )}
    </View>
  );
}
