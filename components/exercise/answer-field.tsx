import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { createTextResponse, type ItemResponse } from '@/domain/scoring/response';
import { countCharacters, MAX_WRITING_LENGTH } from '@/domain/writing/writing-text';

type AnswerFieldProps = {
  response: ItemResponse;
  onChange: (response: ItemResponse) => void;
  minHeight?: number;
  minLength?: number;
  /** The counter's total, for an answer of a known length. */
  expectedLength?: number;
};

/** A Chinese text field with a character counter. It is multi-line when it has a `minHeight`. */
export function AnswerField({
  response,
  onChange,
  minHeight,
  minLength,
  expectedLength = MAX_WRITING_LENGTH,
}: AnswerFieldProps) {
  const characterCount = countCharacters(response.text);
  const targetText = minLength !== undefined && characterCount < minLength ? ` · aim for at least ${minLength}` : '';
  return (
    <View className="gap-1">
      <TextField
        isChinese
        label="Your answer"
        defaultValue={response.text}
        onChangeText={(text) => onChange(createTextResponse(text))}
        multiline={minHeight !== undefined}
        autoCapitalize="none"
        style={minHeight !== undefined && { minHeight }}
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

export function SubmittedAnswer({ text }: { text: string }) {
  return (
    <View className="gap-1 rounded-control border border-border bg-surface px-4 py-3">
      <Text variant="label" color="textMuted">
        Your answer
      </Text>
      {text.trim() === '' ? <Text color="textMuted">Not answered</Text> : <Text variant="chinese">{text}</Text>}
    </View>
  );
}
