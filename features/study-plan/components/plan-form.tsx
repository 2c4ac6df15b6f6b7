import { useState } from 'react';

import { DetailPage } from '@/components/layout/detail-page';
import { useScreenBackHandler } from '@/components/layout/use-screen-back-handler';
import { LevelPicker } from '@/components/level-picker';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { EXAM_LEVELS, formatLevel } from '@/domain/content/level';

import { formatPlanDate } from '../format-plan-date';
import { usePlanForm } from '../hooks/use-plan-form';
import { DatePicker } from './date-picker';
import { KnownWordsRow } from './known-words-row';
import { ProposalCard } from './proposal-card';

type PlanFormProps = { onAccepted: () => void; /** Defaults to leaving the screen. */ onCancel?: () => void };

export function PlanForm({ onAccepted, onCancel }: PlanFormProps) {
  const form = usePlanForm(onAccepted);
  const { now, level, examDate, proposal } = form;
  const [openSheet, setOpenSheet] = useState<'level' | 'date'>();
  const closeSheet = () => setOpenSheet(undefined);
  useScreenBackHandler(onCancel);

  const isUnrealistic = proposal?.feasibility.kind === 'unrealistic';
  const footer = proposal ? (
    <Button
      label={isUnrealistic ? 'Keep this date anyway' : 'Start this plan'}
      variant={isUnrealistic ? 'secondary' : 'primary'}
      onPress={form.acceptPlan}
    />
  ) : (
    <Button label="Choose exam date" icon="calendar-outline" onPress={() => setOpenSheet('date')} />
  );
  return (
    <DetailPage title="Plan your exam" onBack={onCancel} footer={footer}>
      <ListCard>
        <ListRow
          title="Level"
          value={formatLevel(level)}
          leading={<Icon name="school-outline" size={22} color="primary" />}
          onPress={() => setOpenSheet('level')}
        />
        <ListRow
          title="Exam date"
          value={examDate ? formatPlanDate(examDate, now) : 'Not set'}
          leading={<Icon name="calendar-outline" size={22} color="primary" />}
          onPress={() => setOpenSheet('date')}
        />
      </ListCard>
      {proposal ? (
        <ProposalCard proposal={proposal} now={now} onChooseDate={form.setExamDate} />
      ) : (
        <EmptyState
          character="考"
          title="When is your exam?"
          message="Get a daily pace, checkpoints and mock papers that fit your date."
        />
      )}
      {proposal && form.isLevelChanged && (
        <Text variant="caption" color="textMuted">
          {`Starting the plan switches you to ${formatLevel(level)}. All your progress stays.`}
        </Text>
      )}
      <ListCard>
        <KnownWordsRow />
      </ListCard>
      {openSheet === 'level' && (
        <Sheet title="Exam level" onClose={closeSheet}>
          <LevelPicker
            levels={EXAM_LEVELS}
            selectedLevel={level}
            onSelect={(selectedLevel) => {
              form.setLevel(selectedLevel);
              closeSheet();
            }}
          />
        </Sheet>
      )}
      {openSheet === 'date' && (
        <Sheet title="Exam date" onClose={closeSheet}>
          <DatePicker
            now={now}
            selectedDate={examDate}
            onSelect={(date) => {
              form.setExamDate(date);
              closeSheet();
            }}
          />
        </Sheet>
      )}
    </DetailPage>
  );
}
