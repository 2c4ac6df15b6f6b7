import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';

/** True until the check says otherwise: a listening item that cannot play can still be skipped. */
export function useHasMandarinVoice(): boolean {
  const { speech } = useServices();
  const [hasVoice, setHasVoice] = useState(true);
  useEffect(() => {
    speech.hasMandarinVoice().then(setHasVoice, (error) => console.warn('Listing the speech voices failed', error));
  }, [speech]);
  return hasVoice;
}
