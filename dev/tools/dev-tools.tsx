import { useState } from 'react';
import { createPortal } from 'react-dom';
import { Platform, Pressable, useColorScheme, View, type ViewStyle } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ColorSchemeContext, usePalette } from '@/components/theme/theme';
import { Icon } from '@/components/ui/icon';
import { ServicesContext, type Services } from '@/services/services';

import { useDevSettings } from './dev-settings';
import { DevToolsSheet } from './dev-tools-sheet';

/** Tailwind does not scan dev/, so that none of its classes reach a release. */
const BUTTON_STYLE: ViewStyle = {
  position: 'absolute',
  top: '60%',
  right: 0,
  width: 20,
  height: 44,
  alignItems: 'center',
  justifyContent: 'center',
  borderTopLeftRadius: 8,
  borderBottomLeftRadius: 8,
  // Above react-native-web's modals.
  zIndex: 10_000,
};

/** A button at the screen's edge and its sheet. It sits beside `App`, so it provides its own contexts. */
export function DevTools({ services }: { services: Services }) {
  const [isOpen, setIsOpen] = useState(false);
  const button = <DevToolsButton onPress={() => setIsOpen(true)} />;
  const closedView = Platform.OS === 'web' ? createPortal(button, document.body) : button;
  return (
    <ServicesContext value={services}>
      <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
        {isOpen ? (
          <View style={{ position: 'absolute', inset: 0 }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <DevToolsSheet onClose={() => setIsOpen(false)} />
            </SafeAreaProvider>
          </View>
        ) : (
          closedView
        )}
      </ColorSchemeContext>
    </ServicesContext>
  );
}

function DevToolsButton({ onPress }: { onPress: () => void }) {
  const palette = usePalette();
  const isOffline = useDevSettings((settings) => settings.isOffline);
  const isClockShifted = useDevSettings((settings) => settings.clockOffsetMs !== 0);
  const onlineIcon = isClockShifted ? 'time' : 'construct';
  return (
    <Pressable
      role="button"
      aria-label="Dev tools"
      onPress={onPress}
      hitSlop={{ left: 24 }}
      className="active:opacity-60"
      style={[BUTTON_STYLE, { backgroundColor: palette.textMuted }]}
    >
      <Icon name={isOffline ? 'airplane' : onlineIcon} size={14} color="background" />
    </Pressable>
  );
}
