import { useState, type ReactNode } from 'react';

import type { Token } from '@/domain/content/annotated-text';

import { LookupContext } from './lookup-context';
import { LookupSheet } from './lookup-sheet';

/** iOS presents a sheet only from the topmost window, so the tabs and the full-screen modal each have a provider. */
export function LookupProvider({ children }: { children: ReactNode }) {
  const [token, setToken] = useState<Token>();
  return (
    <LookupContext value={setToken}>
      {children}
      {token && <LookupSheet token={token} onClose={() => setToken(undefined)} />}
    </LookupContext>
  );
}
