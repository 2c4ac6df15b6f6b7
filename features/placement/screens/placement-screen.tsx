import { PlacementIntroduction } from '../components/placement-introduction';
import { PlacementQuestion } from '../components/placement-question';
import { PlacementResultView } from '../components/placement-result-view';
import { usePlacementScreen } from '../hooks/use-placement-screen';

export function PlacementScreen() {
  const state = usePlacementScreen();
  const { phase } = state;
  switch (phase.kind) {
    case 'introduction':
      return <PlacementIntroduction {...state} />;
    case 'running':
      return <PlacementQuestion key={phase.exercise.id} {...state} phase={phase} />;
    case 'finished':
      return <PlacementResultView {...state} result={phase.result} />;
  }
}
