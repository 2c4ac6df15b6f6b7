import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { useStores } from '@/stores/stores';

export function SignInRow() {
  const { modalStore } = useStores();
  return (
    <ListRow
      title="Sign in"
      subtitle="Your progress is only on this phone. Back it up and study on any device."
      leading={<Emblem character="登" />}
      onPress={() => modalStore.open({ name: 'sign-in' })}
    />
  );
}
