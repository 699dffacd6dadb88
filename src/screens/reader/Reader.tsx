// Lays out the Reader: its header, the chosen view, the mini player and its dialogs.
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pageRange } from '../../domain/quran/pages';
import type { ReadingSettings } from '../../state/readingSettings';
import { MiniPlayer } from '../../ui/listen/MiniPlayer';
import { onDemand } from '../../ui/onDemand';
import { themedStyles } from '../../ui/theme/theme';
import { FOOTER_HEIGHT, HEADER_HEIGHT } from './layout';
import { MushafView } from './mushaf/deferredView';
import type { FooterActions } from './ReaderFooter';
import { ReaderHeader } from './ReaderHeader';
import { TextView } from './text/TextView';
import { useSession, useSessionState } from './useSession';

const VerseMenu = onDemand(async () => (await import('../../ui/verse/VerseMenu')).VerseMenu);
const SettingsDialog = onDemand(async () => (await import('./ReadingSettingsDialog')).ReadingSettingsDialog);

interface Props {
  view: ReadingSettings['view'];
  onView(view: ReadingSettings['view']): void;
}

function Menu(): ReactElement | null {
  const session = useSession();
  const menu = useSessionState((state) => state.menu);
  return menu ? (
    <VerseMenu
      key={menu.verse}
      {...menu}
      onPlay={session.play}
      onClose={() => session.set({ menu: undefined })}
    />
  ) : null;
}

export const Reader = memo(function Reader({ view, onView }: Props): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const barsHidden = useSessionState((state) => state.barsHidden) && view === 'mushaf';
  const [settingsOpen, setSettingsOpen] = useState(false);

  // The space follows from the window, so the first render is already right; only the mini player is measured.
  const [playerHeight, setPlayerHeight] = useState(0);
  const onPlayerLayout: ViewProps['onLayout'] = ({ nativeEvent }) =>
    setPlayerHeight(nativeEvent.layout.height);
  const width = window.width - left - right;
  const height =
    window.height - top - bottom - playerHeight - (barsHidden ? 0 : HEADER_HEIGHT + FOOTER_HEIGHT);
  const space = useMemo(() => ({ width, height }), [width, height]);

  const actions = useMemo<FooterActions>(
    () => ({
      onSettings: () => setSettingsOpen(true),
      onView(next) {
        // The mushaf has no top verse to show the place, so it highlights it.
        const { page, verse } = session.getState();
        session.set({
          selected: next === 'mushaf' && verse !== pageRange(page).first ? verse : undefined,
          explained: false,
        });
        onView(next);
      },
    }),
    [session, onView],
  );
  const CurrentView = view === 'mushaf' ? MushafView : TextView;

  return (
    <View
      style={[
        styles.reader,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <ReaderHeader hidden={barsHidden} />
      <View style={styles[view]}>
        <CurrentView space={space} actions={actions} />
      </View>
      <View onLayout={onPlayerLayout}>
        <MiniPlayer />
      </View>
      <Menu />
      {settingsOpen && <SettingsDialog onClose={() => setSettingsOpen(false)} />}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  reader: { flex: 1, backgroundColor: palette.card },
  text: { flex: 1, backgroundColor: palette.list },
  mushaf: { flex: 1, backgroundColor: palette.paper },
}));
