import type { ReactNode } from 'react';

import type { Session } from '@/domain/session/session';

export type ItemProps = { session: Session; header: ReactNode };
