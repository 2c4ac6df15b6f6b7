import { ListCard } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { ListRow } from '@/components/ui/list-row';
import { Seal } from '@/components/ui/seal';
import { SECTION_STYLES } from '@/constants/sections';
import type { Tone } from '@/constants/theme';
import { PLANNED_MOCK_COUNT } from '@/domain/study-plan/schedule-mocks';
import type { PlanTask } from '@/domain/study-plan/today-tasks';
import { bindCounts } from '@/domain/text/bind-counts';
import { formatCount } from '@/domain/text/format';
import { formatUnitTitle } from '@/domain/unit-path/build-path';

const TASK_EMBLEMS: Record<PlanTask['kind'], { character: string; tone: Tone }> = {
  episode: { character: '学', tone: 'primary' },
  reviews: { character: '复', tone: 'primary' },
  words: { character: '词', tone: 'primary' },
  grammar: { character: '法', tone: 'reward' },
  checkpoint: { character: '关', tone: 'accent' },
  drill: { character: '练', tone: 'reward' },
  mock: { character: '考', tone: 'accent' },
};

export function TodayCard({ tasks, onStart }: { tasks: PlanTask[]; onStart: (task: PlanTask) => void }) {
  return (
    <ListCard label="Today">
      {tasks.length === 0 && (
        <ListRow
          title="All done for today"
          subtitle="Your plan continues tomorrow"
          leading={<Seal character="成" size={42} />}
        />
      )}
      {tasks.map((task) => (
        <ListRow
          key={task.kind}
          {...describeTask(task)}
          leading={<Emblem {...TASK_EMBLEMS[task.kind]} size={42} />}
          onPress={() => onStart(task)}
        />
      ))}
    </ListCard>
  );
}

function describeTask(task: PlanTask): { title: string; subtitle: string } {
  switch (task.kind) {
    case 'episode':
      return {
        title: "Today's episode",
        subtitle: bindCounts(
          `${formatCount(task.newWordCount, 'new word')} · ${formatCount(task.dueCount, 'review')} due`,
        ),
      };
    case 'reviews':
      return { title: 'Finish your reviews', subtitle: `${formatCount(task.dueCount, 'review')} due` };
    case 'words':
      return { title: `Learn ${formatCount(task.newWordCount, 'more word')}`, subtitle: formatUnitTitle(task.unit) };
    case 'grammar':
      return { title: 'Learn grammar', subtitle: formatUnitTitle(task.unit) };
    case 'checkpoint':
      return { title: `Pass checkpoint ${task.unit.number}`, subtitle: 'You have met all its words' };
    case 'drill':
      return { title: `${SECTION_STYLES[task.section].title} drill`, subtitle: 'Exam practice where you need it most' };
    case 'mock':
      return {
        title: `Take mock ${task.number} of ${PLANNED_MOCK_COUNT}`,
        subtitle: 'A full paper, against the clock',
      };
  }
}
