import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from './IconButton';
import { PageFrameContext } from './PageFrameContext';
import { Text } from './Text';

// In a narrower window, the actions leave too little room for a top-level subtitle.
const MIN_INLINE_SUBTITLE_WIDTH = 375;

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an avatar. */
  leading?: ReactNode;
  /** Usually `IconButton`s. */
  actions?: ReactNode;
}

export function PageHeader({
  title,
  subtitle,
  leading,
  actions,
}: PageHeaderProps) {
  const navigation = useNavigation();
  const { isTopLevel } = useContext(PageFrameContext);
  const { width } = useWindowDimensions();
  const isSubtitleBelow = isTopLevel && width < MIN_INLINE_SUBTITLE_WIDTH;
  const subtitleText = subtitle ? (
    <Text
      variant={isTopLevel ? 'small' : 'caption'}
      tone="muted"
      numberOfLines={2}
    >
      {subtitle}
    </Text>
  ) : null;
  return (
    <>
      <View
        className={`flex-row items-center ${isTopLevel ? 'min-h-[68px] gap-4 px-4 pb-1 pt-4' : 'min-h-14 gap-1 border-b border-line py-1.5 pl-1 pr-4'}`}
      >
        {!isTopLevel && (
          <IconButton
            icon="chevron-left"
            label="Back"
            variant="plain"
            onPress={navigation.goBack}
          />
        )}
        {leading}
        <View className="flex-1">
          {title ? (
            <Text
              role="heading"
              aria-level={1}
              variant={isTopLevel ? 'title' : 'heading'}
              numberOfLines={isTopLevel || !subtitle ? 2 : 1}
            >
              {title}
            </Text>
          ) : null}
          {!isSubtitleBelow && subtitleText}
        </View>
        {actions && (
          <View className="flex-row items-center gap-2">{actions}</View>
        )}
      </View>
      {isSubtitleBelow && (
        <View className="-mt-1 px-4 pb-1">{subtitleText}</View>
      )}
    </>
  );
}
