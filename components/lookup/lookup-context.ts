import { noop } from 'es-toolkit';
import { createContext, use } from 'react';

import type { Token } from '@/domain/content/annotated-text';

export const LookupContext = createContext<(token: Token) => void>(noop);

/** Returns the function that opens the lookup sheet for a token. */
export function useLookup(): (token: Token) => void {
  return use(LookupContext);
}
