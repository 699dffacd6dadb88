// A list row: an icon or badge, a title over its detail, and a chevron or the row's own buttons.
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TitleAndDetail } from './TitleAndDetail';
import { themedStyles } from './theme/theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Stands beside the row's target, not inside it, so it may hold buttons. */
  trailing?: ReactNode;
  onPress(): void;
  testID?: string;
}

export function Row({ title, detail, icon, leading, trailing, onPress, testID }: Props): ReactElement {
  const styles = useStyles();
  // With large text, several buttons move under the title before its words would break.
  const minWidth = Math.min(130 * useWindowDimensions().fontScale, 220);
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} testID={testID} style={[styles.target, { minWidth }]}>
        {icon ? <Icon name={icon} size={24} /> : leading}
        <TitleAndDetail title={title} detail={detail} />
        {trailing === undefined && <Icon name="chevron-forward" size={18} />}
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  trailing: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 56, paddingVertical: 8 },
}));
