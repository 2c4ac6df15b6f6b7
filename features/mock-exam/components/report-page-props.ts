import type { ReactNode } from 'react';

export type ReportPageProps = {
  title: string;
  /** Defaults to leaving the report. */
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
};
