import { useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTrackedOverlay } from '@/components/layout/overlay-tracking';
import { Page } from '@/components/layout/page';
import { PageHeader } from '@/components/layout/page-header';
import { ThemeRoot } from '@/components/theme/theme';
import { Glyph } from '@/components/ui/emblem';

import { StrokeWriter } from './stroke-writer';

/** Fills the screen and does not scroll, since a scroll view would take the downward strokes. */
export function StrokeOrderModal({ characters, onClose }: { characters: string[]; onClose: () => void }) {
  const [selectedCharacter, setSelectedCharacter] = useState(characters[0] ?? '');
  useTrackedOverlay();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="slide" onRequestClose={onClose}>
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onClose}>
        <ThemeRoot>
          <Page header={<PageHeader title="Stroke order" exit="close" onExit={onClose} />} isScrollable={false}>
            <StrokeWriter key={selectedCharacter} character={selectedCharacter}>
              {characters.length > 1 && (
                <View role="radiogroup" aria-label="Character" className="flex-row gap-2">
                  {characters.map((character) => {
                    const isSelected = character === selectedCharacter;
                    return (
                      <Pressable
                        key={character}
                        role="radio"
                        aria-label={character}
                        aria-checked={isSelected}
                        onPress={() => setSelectedCharacter(character)}
                        className={`h-11 w-11 items-center justify-center rounded-xl active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surface-muted'}`}
                      >
                        <Glyph character={character} size={24} color={isSelected ? 'onPrimary' : 'text'} />
                      </Pressable>
                    );
                  })}
                </View>
              )}
            </StrokeWriter>
          </Page>
        </ThemeRoot>
      </GestureHandlerRootView>
    </Modal>
  );
}
