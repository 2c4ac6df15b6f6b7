import { useState } from 'react';

import { buildToneDrill } from '@/domain/primer/build-tone-drill';
import { createRandom } from '@/domain/random/random';
import { useServices } from '@/services/services';

import { PrimerPlayer } from '../components/primer-player';

export function ToneDrillScreen() {
  const { createId } = useServices();
  const [seed, setSeed] = useState(() => createId());
  const action = { label: 'Another round', onPress: () => setSeed(createId()) };
  return (
    <PrimerPlayer
      key={seed}
      steps={buildToneDrill(createRandom(seed))}
      summary={{ emblem: '听', title: 'Drill complete', action }}
    />
  );
}
