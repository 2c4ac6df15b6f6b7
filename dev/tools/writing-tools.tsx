import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { EMULATOR_HOST } from '@/dev/dev-server';
import { MODEL_SERVER_PORT, modelModeSchema, setModelMode, type ModelMode } from '@/dev/grader/model-api';
import { listSampleAnswers } from '@/dev/grader/sample-answers';
import { createContent } from '@/domain/content/content';
import { useServices } from '@/services/services';

import { getDefaultComposition } from './fill-sample-answer';

const MODE_OPTIONS = [
  { value: 'normal', label: 'Normal' },
  { value: 'slow', label: 'Slow' },
  { value: 'failing', label: 'Failing' },
  { value: 'malformed', label: 'Malformed' },
] as const;

export function WritingTools({ onChooseSample }: { onChooseSample: (label: string) => void }) {
  const { bundledContent } = useServices();
  const [mode, setMode] = useState<ModelMode | 'unreachable'>();
  const samples = listSampleAnswers(getDefaultComposition(createContent(bundledContent)));

  function showMode(request: Promise<ModelMode>): void {
    request.then(setMode, () => setMode('unreachable'));
  }

  useEffect(() => showMode(fetchModelMode()), []);

  return (
    <ListCard label="Writing">
      <ListRow title="Stand-in grading model" subtitle={mode === 'unreachable' ? 'Not reachable' : undefined}>
        <SegmentedControl
          label="Grading model mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={(value) => showMode(changeModelMode(modelModeSchema.parse(value)))}
        />
      </ListRow>
      <ListRow title="Sample answer" subtitle="Fills in the open writing item, or opens a composition">
        <View className="flex-row flex-wrap">
          {samples.map(({ label }) => (
            <Button key={label} label={label} variant="plain" className="grow" onPress={() => onChooseSample(label)} />
          ))}
        </View>
      </ListRow>
    </ListCard>
  );
}

async function fetchModelMode(): Promise<ModelMode> {
  const response = await fetch(`http://${EMULATOR_HOST}:${MODEL_SERVER_PORT}/mode`);
  return z.object({ mode: modelModeSchema }).parse(await response.json()).mode;
}

async function changeModelMode(mode: ModelMode): Promise<ModelMode> {
  await setModelMode(EMULATOR_HOST, { mode });
  return mode;
}
