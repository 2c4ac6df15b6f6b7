import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/components/theme/theme';
import { FONTS, MAX_FONT_SCALE } from '@/constants/theme';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** A controlled `value` or a `maxLength` breaks pinyin composition on iOS: use `defaultValue` and validate on submit. */
type TextFieldProps = Omit<TextInputProps, 'value' | 'maxLength'> & {
  label: string;
  error?: string;
  isChinese?: boolean;
  /** A 44-point button at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({ label, error, isChinese, trailing, multiline, style, ...props }: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? palette.primary : palette.border;
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="captionBold" color="textMuted">
        {label}
      </Text>
      <View>
        <TextInput
          aria-label={label}
          multiline={multiline}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textMuted}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-[54px] rounded-control border bg-surface px-4 py-3"
          style={[
            {
              color: palette.text,
              borderColor: error ? palette.danger : focusColor,
              fontFamily: isChinese ? FONTS.chinese : FONTS.sans,
              fontSize: isChinese ? 20 : 17,
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
            trailing ? { paddingRight: 52 } : undefined,
            style,
          ]}
          {...props}
        />
        {trailing && <View className="absolute inset-y-0 right-1 justify-center">{trailing}</View>}
      </View>
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}
