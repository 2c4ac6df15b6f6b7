import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { displayNameSchema } from '@/domain/account/account-fields';
import { useSettings } from '@/stores/hooks/use-learner';
import { useStores } from '@/stores/stores';

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { learnerStore } = useStores();
  const { displayName } = useSettings();
  const [text, setText] = useState(displayName);
  const [error, setError] = useState<string>();

  function save(): void {
    const result = displayNameSchema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (result.success) {
      learnerStore.changeSettings({ displayName: result.data });
      onClose();
    }
  }

  return (
    <Sheet title="Display name" onClose={onClose}>
      <TextField
        label="The name that friends see"
        autoFocus
        autoComplete="nickname"
        returnKeyType="done"
        defaultValue={displayName}
        error={error}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
