import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/components/theme/theme';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { FONTS } from '@/constants/theme';

/** Uncontrolled, because a `value` or a `maxLength` breaks pinyin composition on iOS. */
export function SearchField({ onChangeText }: { onChangeText: (text: string) => void }) {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [hasText, setHasText] = useState(false);

  function changeText(text: string): void {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    changeText('');
  }

  return (
    <View
      className="mx-5 flex-row items-center gap-2.5 rounded-control border bg-surface pl-4 pr-1"
      style={{ borderColor: isFocused ? palette.primary : palette.border }}
    >
      <Icon name="search" color="textMuted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search the dictionary"
        placeholder="Hanzi, pinyin or English"
        placeholderTextColor={palette.textMuted}
        autoCapitalize="none"
        autoComplete="off"
        // `autoCorrect={false}` can hide the candidate bar of a Chinese keyboard.
        spellCheck={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-12 min-w-0 flex-1 py-2"
        style={{ color: palette.text, fontFamily: FONTS.sans, fontSize: 17, outlineStyle: 'solid', outlineWidth: 0 }}
      />
      {hasText && <IconButton icon="close-circle" label="Clear search" onPress={clearText} />}
    </View>
  );
}
