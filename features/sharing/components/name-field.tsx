import { useState } from 'react';

import { TextField } from '@/components/ui/text-field';
import { displayNameSchema } from '@/domain/account/account-fields';
import { DEFAULT_SHARE_NAME } from '@/domain/sharing/share-profile';

/** Reports each valid name as it is typed, so the card previews it and leaving the screen loses nothing. */
export function NameField({ name, onChange }: { name: string; onChange: (name: string) => void }) {
  // `defaultValue` follows the typed text, since iOS restores it when the text color changes with the theme.
  const [typedName, setTypedName] = useState(name);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(text: string): void {
    const result = displayNameSchema.safeParse(text);
    setTypedName(text);
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success) {
      onChange(result.data);
    }
  }

  return (
    <TextField
      label="Your name on the card"
      defaultValue={typedName}
      placeholder={DEFAULT_SHARE_NAME}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      error={errorMessage}
      onChangeText={changeText}
    />
  );
}
