import { ActivePlanView } from '../components/active-plan-view';
import { EndedPlanView } from '../components/ended-plan-view';
import { PlanForm } from '../components/plan-form';
import { useStudyPlanScreen } from '../hooks/use-study-plan-screen';

export function StudyPlanScreen() {
  const state = useStudyPlanScreen();
  const { plan, status } = state;
  if (!plan || !status || state.isEditing) {
    return <PlanForm onAccepted={state.stopEditing} onCancel={plan ? state.stopEditing : undefined} />;
  }
  if (status.kind === 'exam-day' || status.kind === 'past') {
    return <EndedPlanView {...state} plan={plan} isExamDay={status.kind === 'exam-day'} />;
  }
  return <ActivePlanView {...state} plan={plan} status={status} />;
}
