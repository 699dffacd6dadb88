// Tabs sunk behind the sheet so that only their domes show; the active one merges with it.
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { CONTENT_WIDTH, themedStyles, TOUCH } from './theme/theme';
import { Touchable } from './Touchable';

interface Props<T> {
  tabs: readonly { value: T; label: string; testID?: string }[];
  value: T;
  onChange(value: T): void;
}

/** The outer tabs stand on the sheet's round corners, and would leave a gap there. */
const SUNK = 6;

export function FolderTabs<T>({ tabs, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  const crowded = useWindowDimensions().width / tabs.length < 90;
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.label}
          role="tab"
          aria-selected={tab.value === value}
          testID={tab.testID}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.active]}
        >
          <Text
            size="label"
            centered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={crowded ? 1.1 : 1.3}
            style={[tabs.length > 2 && styles.tight, tab.value !== value && styles.inactiveLabel]}
          >
            {tab.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tabs: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    gap: 4,
    marginBottom: -SUNK,
    paddingHorizontal: 22,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 130,
    minHeight: TOUCH + SUNK,
    paddingBottom: SUNK,
    paddingHorizontal: 4,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: palette.folder,
  },
  active: { backgroundColor: palette.sheet },
  inactiveLabel: { color: palette.onFolder },
  tight: { fontSize: 13 },
}));
