import { useState } from 'react';
import { View } from 'react-native';

import { useKeepInView } from '@/components/layout/use-keep-in-view';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { createTextResponse, type ItemResponse } from '@/domain/scoring/response';
import { countCharacters, MAX_WRITING_LENGTH } from '@/domain/writing/writing-text';

const BORDER_WIDTH = 1;

type AnswerFieldProps = {
  response: ItemResponse;
  onChange: (response: ItemResponse) => void;
  minHeight?: number;
  minLength?: number;
  /** The counter's total, for an answer of a known length. */
  expectedLength?: number;
};

/** A Chinese text field with a character counter. With a `minHeight` it is multi-line and grows with its text. */
export function AnswerField({
  response,
  onChange,
  minHeight,
  minLength,
  expectedLength = MAX_WRITING_LENGTH,
}: AnswerFieldProps) {
  const [contentHeight, setContentHeight] = useState(0);
  const isMultiline = minHeight !== undefined;
  const characterCount = countCharacters(response.text);
  const targetText = minLength !== undefined && characterCount < minLength ? ` · aim for at least ${minLength}` : '';
  return (
    <View className="gap-1">
      <TextField
        isChinese
        label="Your answer"
        defaultValue={response.text}
        onChangeText={(text) => onChange(createTextResponse(text))}
        multiline={isMultiline}
        autoCapitalize="none"
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
        style={isMultiline && { minHeight: Math.max(minHeight, contentHeight + 2 * BORDER_WIDTH) }}
      />
      <Text
        variant="caption"
        color={characterCount > MAX_WRITING_LENGTH ? 'danger' : 'textMuted'}
        className="text-right"
      >
        {`${characterCount} / ${expectedLength}${targetText}`}
      </Text>
    </View>
  );
}

/** `isKeptInView` scrolls the answer clear of a verdict panel that rises over it. */
export function SubmittedAnswer({ text, isKeptInView }: { text: string; isKeptInView?: boolean }) {
  const viewRef = useKeepInView(isKeptInView ? 1 : undefined);
  return (
    <View ref={viewRef} className="gap-1 rounded-control border border-border bg-surface px-4 py-3">
      <Text variant="label" color="textMuted">
        Your answer
      </Text>
      {text.trim() === '' ? <Text color="textMuted">Not answered</Text> : <Text variant="chinese">{text}</Text>}
    </View>
  );
}
