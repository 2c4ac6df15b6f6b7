import { HomeView } from '../components/home-view';
import { useHomeScreen } from '../hooks/use-home-screen';

export function HomeScreen() {
  return <HomeView {...useHomeScreen()} />;
}
