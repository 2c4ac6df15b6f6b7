import { useIsFocused } from '@react-navigation/native';

import { ShareView } from '../components/share-view';
import { useShareScreen } from '../hooks/use-share-screen';

/** The screen stays mounted when left, so its state is dropped here: a later visit shows no old error or name. */
export function ShareScreen() {
  return useIsFocused() ? <FocusedShareScreen /> : null;
}

function FocusedShareScreen() {
  return <ShareView {...useShareScreen()} />;
}
