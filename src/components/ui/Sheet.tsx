import { Fragment, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { ConfirmHost } from './ConfirmProvider';
import { IconButton } from './IconButton';
import { KeyboardScrollView } from './KeyboardScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Wraps the scroll view, as a gesture root must. */
  ScrollWrapper?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a wide window. It is open while mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  ScrollWrapper = Fragment,
  children,
}: SheetProps) {
  return (
    <Overlay
      label={title}
      position={useIsWide() ? 'center' : 'bottom'}
      onClose={onClose}
    >
      <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          numberOfLines={2}
          className="flex-1"
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          variant="plain"
          onPress={onClose}
        />
      </View>
      <ScrollWrapper>
        <KeyboardScrollView contentContainerClassName="gap-4 px-4 pb-4 pt-1">
          {children}
        </KeyboardScrollView>
      </ScrollWrapper>
      {footer && (
        <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>
      )}
      <ConfirmHost />
    </Overlay>
  );
}
