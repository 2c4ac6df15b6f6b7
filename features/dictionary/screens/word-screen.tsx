import { RemovedEntryView } from '../components/removed-entry-view';
import { WordView } from '../components/word-view';
import { useWordScreen } from '../hooks/use-word-screen';

export function WordScreen() {
  const { word, ...state } = useWordScreen();
  return word ? (
    <WordView key={word.id} word={word} {...state} />
  ) : (
    <RemovedEntryView title="Word" onBack={state.goBack} />
  );
}
