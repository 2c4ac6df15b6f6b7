import type { Session } from '@/domain/session/session';

import { SummaryView } from '../components/summary-view';
import { useSummaryScreen } from '../hooks/use-summary-screen';

export function SummaryScreen({ session }: { session: Session }) {
  return <SummaryView {...useSummaryScreen(session)} />;
}
