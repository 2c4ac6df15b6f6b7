import { CheckLevelsView } from '../components/check-levels-view';
import { CheckPageView } from '../components/check-page-view';
import { useKnownWordsScreen } from '../hooks/use-known-words-screen';

export function KnownWordsScreen() {
  const state = useKnownWordsScreen();
  return state.page ? (
    <CheckPageView key={state.page.unit.id} page={state.page} onFinish={state.finishPage} onClose={state.stopCheck} />
  ) : (
    <CheckLevelsView {...state} />
  );
}
