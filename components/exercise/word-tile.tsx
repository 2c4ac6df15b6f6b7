import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

type WordTileProps = {
  label: string;
  onPress: () => void;
  isUsed?: boolean;
  isSelected?: boolean;
  children: ReactNode;
};

/** A used tile keeps its space, so the others do not move. */
export function WordTile({ label, onPress, isUsed, isSelected, children }: WordTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isUsed}
      onPress={() => onPress()}
      className={`min-h-[52px] min-w-[52px] max-w-full items-center justify-center rounded-xl border px-3 py-1.5 active:opacity-70 ${isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-surface'} ${isUsed ? 'opacity-25' : ''}`}
    >
      {children}
    </Pressable>
  );
}
