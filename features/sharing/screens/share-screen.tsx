import { ShareView } from '../components/share-view';
import { useShareScreen } from '../hooks/use-share-screen';

export function ShareScreen() {
  return <ShareView {...useShareScreen()} />;
}
