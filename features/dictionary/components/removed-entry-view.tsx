import { DetailPage } from '@/components/layout/detail-page';
import { EmptyState } from '@/components/ui/empty-state';

export function RemovedEntryView({ title, onBack }: { title: string; onBack: () => void }) {
  return (
    <DetailPage title={title} onBack={onBack}>
      <EmptyState
        character="无"
        title="No longer in the dictionary"
        message="This entry was removed in a content update. The rest of your progress is unchanged."
        action={{ label: 'Go back', onPress: onBack }}
      />
    </DetailPage>
  );
}
