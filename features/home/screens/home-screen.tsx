import { HomeView } from '../components/home-view';
import { useHomeScreen } from '../hooks/use-home-screen';
import { usePathRequests } from '../hooks/use-path-requests';

export function HomeScreen() {
  usePathRequests();
  return <HomeView {...useHomeScreen()} />;
}
