import { SettingsView } from '../components/settings-view';
import { useSettingsScreen } from '../hooks/use-settings-screen';

export function SettingsScreen() {
  return <SettingsView {...useSettingsScreen()} />;
}
