import {
  FIELD_KIND_LABELS,
  isInputField,
  MAX_FIELD_LABEL_LENGTH,
  moveBox,
  resizeBox,
  type AgreementField,
  type Size,
} from '@worksprig/core/agreements';
import { View } from 'react-native';
import { useDraftFields } from '../../../hooks/agreements/useDraftFields';
import { useDraftSigners } from '../../../hooks/agreements/useDraftSigners';
import {
  Button,
  FieldFrame,
  IconButton,
  Input,
  Sheet,
  SwitchRow,
} from '../../ui';
import { SignerChooser } from './SignerChooser';

// The alternative to dragging, for keyboards and screen readers. Deltas are fractions of the page.
const ADJUSTMENTS = [
  {
    label: 'Move left',
    icon: 'arrow-left',
    transformBox: moveBox,
    deltaX: -0.02,
    deltaY: 0,
  },
  {
    label: 'Move right',
    icon: 'arrow-right',
    transformBox: moveBox,
    deltaX: 0.02,
    deltaY: 0,
  },
  {
    label: 'Move up',
    icon: 'arrow-up',
    transformBox: moveBox,
    deltaX: 0,
    deltaY: -0.01,
  },
  {
    label: 'Move down',
    icon: 'arrow-down',
    transformBox: moveBox,
    deltaX: 0,
    deltaY: 0.01,
  },
  {
    label: 'Make smaller',
    icon: 'minus',
    transformBox: resizeBox,
    deltaX: -0.02,
    deltaY: -0.005,
  },
  {
    label: 'Make larger',
    icon: 'plus',
    transformBox: resizeBox,
    deltaX: 0.02,
    deltaY: 0.005,
  },
] as const;

interface FieldOptionsSheetProps {
  field: AgreementField;
  page: Size;
  pageCount: number;
  onClose(): void;
}

export function FieldOptionsSheet({
  field,
  page,
  pageCount,
  onClose,
}: FieldOptionsSheetProps) {
  const { signers } = useDraftSigners();
  const { updateField, copyToEveryPage } = useDraftFields();
  const changeField = (changes: Partial<AgreementField>) =>
    updateField(field.id, changes);

  return (
    <Sheet
      title={`${FIELD_KIND_LABELS[field.kind]} field`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {isInputField(field) && (
        <>
          <FieldFrame
            label="Label"
            hint="Tells the signer what this field is for. It isn’t printed."
          >
            <Input
              label="Label"
              value={field.label}
              maxLength={MAX_FIELD_LABEL_LENGTH}
              onChangeText={label => changeField({ label })}
            />
          </FieldFrame>
          <SwitchRow
            label="Required"
            isOn={field.isRequired}
            onChange={isRequired => changeField({ isRequired })}
          />
        </>
      )}
      <FieldFrame label="Signer">
        <SignerChooser
          signers={signers}
          selectedId={field.signerId}
          onSelect={signerId => changeField({ signerId })}
        />
      </FieldFrame>
      <FieldFrame label="Position and size">
        <View className="flex-row flex-wrap gap-1">
          {ADJUSTMENTS.map(({ label, icon, transformBox, deltaX, deltaY }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              onPress={() =>
                changeField(transformBox(field, deltaX, deltaY, page))
              }
            />
          ))}
        </View>
      </FieldFrame>
      {pageCount > 1 && (
        <Button
          label="Copy to every page"
          icon="content-copy"
          variant="secondary"
          onPress={() => {
            copyToEveryPage(field, pageCount);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
