import { parseRichText, type InlineNode } from '@worksprig/core/blocks';
import { memo, useContext, type ReactNode } from 'react';
import { Text as InlineText, View } from 'react-native';
import { Text } from '../ui';
import { TextInserterContext } from './TextInserterContext';

const INLINE_CLASSES = {
  bold: 'font-bold',
  italic: 'italic',
  link: 'text-action underline',
};

export function DisplayText({ text }: { text: string }) {
  return useContext(TextInserterContext)?.formatText(text) ?? text;
}

function renderInline(nodes: InlineNode[]): ReactNode {
  return nodes.map((node, index) =>
    node.type === 'text' ? (
      <DisplayText key={index} text={node.text} />
    ) : (
      <InlineText key={index} className={INLINE_CLASSES[node.type]}>
        {renderInline(node.children)}
      </InlineText>
    ),
  );
}

function RichTextView({ source }: { source: string }) {
  return (
    <View className="gap-2">
      {parseRichText(source).map(({ type, lines, start = 1 }, sectionIndex) => (
        <View key={sectionIndex}>
          {lines.map((line, index) => (
            <View key={index} className="flex-row gap-2">
              {type !== 'paragraph' && (
                <Text>{type === 'bulletList' ? '•' : `${start + index}.`}</Text>
              )}
              <Text className="flex-1">{renderInline(line)}</Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Memoized, because a form renders every block on each keystroke. */
export const RichText = memo(RichTextView);
