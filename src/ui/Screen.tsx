// A screen's frame: the header, optional folder tabs, and the sheet that holds its content.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';
import { CONTENT_WIDTH, themedStyles } from './theme/theme';

interface Props extends HeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** `FolderTabs`, sunk behind the sheet. */
  folders?: ReactNode;
  /** The content scrolls by itself, as a FlatList with `contentContainerStyle={contentStyles.list}`. */
  list?: boolean;
  children: ReactNode;
}

export function Screen({ header, folders, list, children, ...headerProps }: Props): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{ paddingLeft: left, paddingRight: right }}>
        {header ?? <Header {...headerProps} />}
        {folders}
      </View>
      <View
        style={[
          styles.sheet,
          { paddingLeft: left, paddingRight: right, paddingBottom: headerProps.tab ? 0 : bottom },
        ]}
      >
        {list ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyles.blocks}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const column = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: 16,
} as const;

export const contentStyles = StyleSheet.create({
  /** The centred column alone, for what stays above a list. */
  column,
  list: { ...column, paddingTop: 12, paddingBottom: 24 },
  blocks: { ...column, gap: 14, paddingTop: 22, paddingBottom: 24 },
});

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.accent },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: 40,
    borderTopRightRadius: 40,
    backgroundColor: palette.sheet,
  },
}));
