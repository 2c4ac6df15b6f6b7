import type { ReactNode } from 'react';

export type StepProps = { header: ReactNode; notice: ReactNode; onNext: () => void };
