import { AccountActions } from '@/components/account/account-actions';
import { TabPage } from '@/components/layout/tab-page';
import { LevelPicker } from '@/components/level-picker';
import { ListCard } from '@/components/ui/card';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { LEVELS } from '@/domain/content/level';

import type { SettingsScreenState } from '../hooks/use-settings-screen';
import { AccountCard } from './account-card';
import { ChoiceRow } from './choice-row';
import { StudySettings } from './study-settings';
import { WebPageRow } from './web-page-row';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PINYIN_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'always', label: 'Always' },
  { value: 'never', label: 'Never' },
] as const;

const PINYIN_HINTS = {
  auto: "Shown in examples, and in questions when that level's exam has it.",
  always: 'Shown in every question and example.',
  never: 'Hidden in questions and examples. Tap a word to look it up.',
};

export function SettingsView(state: SettingsScreenState) {
  const { settings, communityUrl, changeSettings } = state;
  return (
    <TabPage title="Settings">
      <AccountCard />
      <StudySettings {...state} />
      <ListCard label="Display">
        <ChoiceRow
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
        <ChoiceRow
          label="Pinyin"
          hint={PINYIN_HINTS[settings.pinyinDisplay]}
          options={PINYIN_OPTIONS}
          value={settings.pinyinDisplay}
          onChange={(pinyinDisplay) => changeSettings({ pinyinDisplay })}
        />
        <SwitchRow
          title="Auto-advance"
          subtitle="Move on after a correct answer in episodes and checkpoints."
          isOn={settings.autoAdvance}
          onChange={(autoAdvance) => changeSettings({ autoAdvance })}
        />
      </ListCard>
      {communityUrl ? (
        <ListCard label="Community">
          <WebPageRow title="Join the chat" subtitle="Ask questions and meet other learners" url={communityUrl} />
        </ListCard>
      ) : null}
      <ListCard>
        <ListRow title="About Dengke" subtitle="Your data, credits and licenses" onPress={state.openAbout} />
      </ListCard>
      <AccountActions />
      {state.isLevelSheetOpen && (
        <Sheet title="Your level" onClose={() => state.setIsLevelSheetOpen(false)}>
          <Text color="textMuted">You keep all your progress, and reviews from other levels still come up.</Text>
          <LevelPicker levels={LEVELS} selectedLevel={settings.currentLevel} onSelect={state.selectLevel} />
        </Sheet>
      )}
    </TabPage>
  );
}
