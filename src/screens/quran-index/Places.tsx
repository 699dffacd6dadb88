// The top of the index: Reading or Listening, that mode's current place, and its earlier ones.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { modeChosen, selectMode, selectPlaces } from '../../state/places';
import { Choice } from '../../ui/Choice';
import { Icon } from '../../ui/Icon';
import { ContinuePlace, placeLabel } from '../../ui/quran/ContinuePlace';
import { useOpenReader } from '../../ui/quran/useOpenReader';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import { useFocusedSelector } from '../../ui/useFocusedSelector';

const MODES = ['read', 'listen'] as const;

export const Places = memo(function Places(): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { openAt } = useOpenReader();
  const mode = useAppSelector(selectMode);
  const earlier = useFocusedSelector((state) => selectPlaces(state, mode)).slice(1);
  return (
    <View style={styles.places}>
      <Choice
        label={t('index.mode')}
        options={MODES.map((value) => ({ value, label: t(`index.modes.${value}`), testID: `mode-${value}` }))}
        value={mode}
        onChange={(chosen) => dispatch(modeChosen(chosen))}
      />
      <ContinuePlace mode={mode} />
      {earlier.length > 0 && (
        <View role="group" aria-label={t('index.recent')} style={styles.earlier}>
          {earlier.map(({ id, verse }) => (
            <Touchable
              key={id}
              testID="recent-place"
              onPress={() => openAt(verse, mode)}
              style={styles.place}
            >
              <Icon name="time-outline" size={16} />
              <Text size="caption" style={styles.label}>
                {placeLabel(verse)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  places: { gap: 8, paddingBottom: 4 },
  earlier: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 140,
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 10,
    backgroundColor: palette.card,
  },
  label: { flex: 1 },
}));
