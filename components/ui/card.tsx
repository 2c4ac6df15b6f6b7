import { Children, Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './text';

const CARD_CLASS_NAME = 'rounded-card border border-border bg-surface';

type CardProps = { label?: string; children: ReactNode; className?: string };

/** `label` is the small uppercase heading. */
export function Card({ label, children, className }: CardProps) {
  return (
    <View className={`${CARD_CLASS_NAME} gap-2 p-4 ${className ?? ''}`}>
      {label && <SectionLabel>{label}</SectionLabel>}
      {children}
    </View>
  );
}

type PressableCardProps = {
  accessibilityLabel: string;
  /** Spoken after the label. */
  statusText?: string;
  onPress: () => void;
  children: ReactNode;
  className?: string;
};

export function PressableCard({ accessibilityLabel, statusText, onPress, children, className }: PressableCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={statusText}
      onPress={() => onPress()}
      className={`${CARD_CLASS_NAME} p-4 active:opacity-75 ${className ?? ''}`}
    >
      {children}
    </Pressable>
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ label, children }: Omit<CardProps, 'className'>) {
  return (
    <View className={`${CARD_CLASS_NAME} px-4 py-1`}>
      {label && <SectionLabel className="pt-3">{label}</SectionLabel>}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionLabel({ children, className }: { children: ReactNode; className?: string }) {
  return (
    <Text role="heading" variant="label" color="textMuted" className={className}>
      {children}
    </Text>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
