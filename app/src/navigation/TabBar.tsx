import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/text-scale';
import { colours, contentWidths, sizes, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** In the order of the navigator's screens. */
const TABS = [
  { name: 'Home', icon: House },
  { name: 'MyRecords', icon: ClipboardList },
  { name: 'SyncStatus', icon: RefreshCw },
  { name: 'Settings', icon: Settings },
] as const;

/** Below this width, at normal text size, four captions would break inside their words. */
const MIN_CAPTIONED_WIDTH = 270;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const showsCaptions = useWindowDimensions().width / useTextScale() >= MIN_CAPTIONED_WIDTH;

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const label = t(`home.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon icon={icon} />
              {showsCaptions && (
                <Text variant="small" colour={colours.sea} align="center">
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colours.surface,
    borderTopWidth: 1,
    borderTopColor: colours.dune,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: contentWidths.narrow },
  tab: {
    // A long caption takes the width that a short one leaves.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.target,
    minHeight: sizes.key,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderTopWidth: spacing.xs,
    borderTopColor: 'transparent',
  },
  selected: { backgroundColor: colours.shallows, borderTopColor: colours.sea },
});
