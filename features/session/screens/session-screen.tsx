import type { Session } from '@/domain/session/session';

import { SessionPlayer } from '../components/session-player';
import { EmptySessionScreen } from './empty-session-screen';
import { SummaryScreen } from './summary-screen';

export function SessionScreen({ session }: { session: Session }) {
  const item = session.items[session.index];
  if (item) {
    return <SessionPlayer session={session} item={item} />;
  }
  return session.outcomes.length > 0 ? <SummaryScreen session={session} /> : <EmptySessionScreen session={session} />;
}
