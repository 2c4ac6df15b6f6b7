import { Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { EmptyState } from '@/components/ui/empty-state';
import type { Session } from '@/domain/session/session';
import { useStores } from '@/stores/stores';

/** Shown when a session had no questions, or all of them were skipped. */
export function EmptySessionScreen({ session }: { session: Session }) {
  const { closeSession } = useStores().sessionActions;
  return (
    <Page header={<PageHeader exit="close" onExit={closeSession} />}>
      <EmptyState
        character={session.canListen ? '完' : '静'}
        title={session.canListen ? 'Nothing more to answer' : 'The rest needs audio'}
        message={
          session.canListen
            ? 'No questions are left in this session. Skipped ones are not counted against you.'
            : 'Come back when you can listen. Skipped questions are not counted against you.'
        }
        action={{ label: 'Done', onPress: closeSession }}
      />
    </Page>
  );
}
