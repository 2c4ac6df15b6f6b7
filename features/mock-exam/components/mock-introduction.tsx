import { sumBy } from 'es-toolkit';
import { Pressable, View } from 'react-native';

import { ExamNotes, type ExamNote } from '@/components/exam/exam-notes';
import { SectionRow } from '@/components/exam/section-row';
import { ModalFooter, Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SwitchRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SECTION_STYLES } from '@/constants/sections';
import type { ExamSection } from '@/domain/content/exercise';
import { formatLevel, type ExamLevel } from '@/domain/content/level';
import { getBlueprint } from '@/domain/exam/blueprint';
import { countSectionQuestions } from '@/domain/exam/blueprint-section';
import { formatPaperTitle, type MockPaper } from '@/domain/exam/mock-papers';
import { bindCounts } from '@/domain/text/bind-counts';
import { MAX_WRITING_LENGTH } from '@/domain/writing/writing-text';

import { useMockIntroduction, type MockScope } from '../hooks/use-mock-introduction';

export function MockIntroduction({ level }: { level: ExamLevel }) {
  const state = useMockIntroduction(level);
  const { sections, papers, paper } = state;
  const blueprint = getBlueprint(level);
  const chosenSections = blueprint.sections.filter(({ section }) => sections.includes(section));
  const scopeOptions: { value: MockScope; label: string }[] = [
    { value: 'paper', label: 'All' },
    ...blueprint.sections.map(({ section }) => ({ value: section, label: SECTION_STYLES[section].title })),
  ];
  const header = (
    <PageHeader exit="close" onExit={state.close} title="Timed mock" accessory={<Badge label={formatLevel(level)} />} />
  );
  const footer = (
    <ModalFooter>
      <Button
        label={`Start · ${sumBy(chosenSections, (section) => section.timeLimitMinutes)} min`}
        isDisabled={!paper}
        onPress={state.start}
      />
    </ModalFooter>
  );

  return (
    <Page header={header} footer={footer}>
      <SegmentedControl label="Sections" options={scopeOptions} value={state.scope} onChange={state.setScope} />
      {!paper && (
        <EmptyState character="卷" title="No paper available" message="Choose other sections, or another level." />
      )}
      <View role="radiogroup" aria-label="Paper" className="flex-row flex-wrap gap-2">
        {papers.map((option) => (
          <PaperOption key={option.id} paper={option} isSelected={option === paper} onSelect={state.choosePaper} />
        ))}
      </View>
      <ListCard>
        {chosenSections.map((section) => (
          <SectionRow
            key={section.section}
            section={section.section}
            subtitle={bindCounts(`${countSectionQuestions(section)} questions · ${section.timeLimitMinutes} min`)}
          />
        ))}
        <SwitchRow
          title="Show answers as I go"
          subtitle="Otherwise they come at the end, as in the exam"
          isOn={state.showsAnswers}
          onChange={state.setShowsAnswers}
        />
      </ListCard>
      {state.isVoiceMissing && (
        <Banner
          icon="volume-mute-outline"
          message="This phone has no Mandarin voice. You can skip the listening questions without penalty."
        />
      )}
      <ExamNotes notes={listNotes(level, sections)} />
    </Page>
  );
}

type PaperOptionProps = { paper: MockPaper; isSelected: boolean; onSelect: (paperId: string) => void };

function PaperOption({ paper, isSelected, onSelect }: PaperOptionProps) {
  const title = formatPaperTitle(paper.id);
  const status = paper.lastSeenAt === 0 ? 'New' : 'Taken';
  return (
    <Pressable
      role="radio"
      aria-label={`${title}, ${status}`}
      aria-checked={isSelected}
      onPress={() => onSelect(paper.id)}
      className={`grow items-center rounded-control border px-3 py-2.5 active:opacity-75 ${isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-surface'}`}
    >
      <Text variant="bodyBold">{title}</Text>
      <Text variant="caption" color="textMuted">
        {status}
      </Text>
    </Pressable>
  );
}

function listNotes(level: ExamLevel, sections: ExamSection[]): ExamNote[] {
  const notes: ExamNote[] = [
    {
      icon: 'timer-outline',
      text: 'Each section submits itself at zero. The clock keeps running if you switch apps; "Save and exit" pauses it.',
    },
  ];
  if (sections.includes('listening')) {
    const playCountText = getBlueprint(level).audioPlayCount === 1 ? 'once' : 'twice';
    notes.push({ icon: 'headset-outline', text: `You can play each recording ${playCountText}, as in the exam.` });
  }
  if (sections.includes('writing')) {
    notes.push({
      icon: 'create-outline',
      text: `An AI service grades your writing once you are signed in, up to ${MAX_WRITING_LENGTH} characters an answer.`,
    });
  }
  return [...notes, { icon: 'mic-off-outline', text: 'Dengke does not cover the speaking test.' }];
}
