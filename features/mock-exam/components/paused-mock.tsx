import { uniq } from 'es-toolkit';
import { useState } from 'react';

import { SectionRow } from '@/components/exam/section-row';
import { ModalFooter, Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ConfirmSheet } from '@/components/ui/sheet';
import { SECTION_STYLES } from '@/constants/sections';
import type { ExamSection } from '@/domain/content/exercise';
import { formatLevel } from '@/domain/content/level';
import { getTimeLimitMs } from '@/domain/exam/blueprint-section';
import { formatPaperTitle } from '@/domain/exam/mock-papers';
import { resumeSitting, type MockSitting } from '@/domain/exam/mock-sitting';
import { saveSitting } from '@/domain/exam/mock-submission';
import { formatClock } from '@/domain/text/format';
import { useServices } from '@/services/services';
import { useStores } from '@/stores/stores';

import { useQueuedMock } from '../hooks/use-queued-mock';

/** The clock is stopped: after "Save and exit", or between two sections. */
export function PausedMock({ sitting, remainingMs }: { sitting: MockSitting; remainingMs: number }) {
  const { getNow } = useServices();
  const { learnerStore, modalStore } = useStores();
  const queuedSitting = useQueuedMock(sitting.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { level, section, submittedSections } = sitting;
  const isSectionUnstarted = remainingMs === getTimeLimitMs(level, section);
  const previousSection = isSectionUnstarted ? submittedSections.at(-1) : undefined;

  function renderSectionRow(rowSection: ExamSection) {
    const submission = submittedSections.find((submitted) => submitted.section === rowSection);
    const availableMs = rowSection === section ? remainingMs : getTimeLimitMs(level, rowSection);
    return (
      <SectionRow
        key={rowSection}
        section={rowSection}
        subtitle={
          submission ? `Submitted after ${formatClock(submission.durationMs)}` : `${formatClock(availableMs)} left`
        }
        trailing={submission && <Icon name="checkmark-circle" size={24} color="success" />}
      />
    );
  }

  const footer = (
    <ModalFooter>
      <Button
        label={`${previousSection ? 'Start' : 'Resume'} ${section}`}
        onPress={() => learnerStore.edit(saveSitting(resumeSitting(sitting, getNow())))}
      />
      <Button label="Discard this mock" variant="plain" onPress={() => setIsConfirmingDiscard(true)} />
    </ModalFooter>
  );

  return (
    <Page
      header={<PageHeader exit="close" onExit={modalStore.close} title={formatSittingTitle(sitting)} />}
      footer={footer}
    >
      {queuedSitting && (
        <Banner
          tone="primary"
          icon="pause-circle-outline"
          message={`Your earlier mock, ${formatSittingTitle(queuedSitting)}, comes back once you finish or discard this one.`}
        />
      )}
      <EmptyState
        character="休"
        title={previousSection ? describeSubmission(sitting, previousSection) : 'Mock paused'}
        message="Your answers are saved, and the clock is stopped until you go on."
      />
      <ListCard>{uniq(sitting.items.map((item) => item.section)).map(renderSectionRow)}</ListCard>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this mock?"
          message="You will get no report, and answers that you have not submitted are lost. You keep the XP you earned."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={() => learnerStore.edit(saveSitting(null))}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Page>
  );
}

function formatSittingTitle({ level, paperId }: MockSitting): string {
  return `${formatLevel(level)} · ${formatPaperTitle(paperId)}`;
}

function describeSubmission(
  { level }: MockSitting,
  { section, durationMs }: MockSitting['submittedSections'][number],
): string {
  return durationMs === getTimeLimitMs(level, section)
    ? `Time is up for ${section}`
    : `${SECTION_STYLES[section].title} submitted`;
}
