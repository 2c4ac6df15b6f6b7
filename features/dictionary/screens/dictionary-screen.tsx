import { DictionaryView } from '../components/dictionary-view';
import { useDictionaryScreen } from '../hooks/use-dictionary-screen';

export function DictionaryScreen() {
  return <DictionaryView {...useDictionaryScreen()} />;
}
