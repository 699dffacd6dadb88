// Says why reminders will not come, or may come late, and offers the cure.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  askForNotifications,
  askForPunctuality,
  checkAccess,
  selectAccess,
} from '../../state/notificationAccess';
import { selectReminders } from '../../state/reminders';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function AccessNotice(): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const dispatch = useAppDispatch();
  const { permission, punctual, failed } = useAppSelector(selectAccess);
  const anyOn = useAppSelector((state) =>
    Object.values(selectReminders(state)).some(({ enabled }) => enabled),
  );

  useEffect(() => {
    if (permission === null) void dispatch(checkAccess());
  }, [dispatch, permission]);

  const notice = (message: string, cure?: { label: string; onPress(): void }): ReactElement => (
    <Notice testID="reminders-notice" icon="notifications-off-outline" message={message}>
      {cure && <Button {...cure} />}
    </Notice>
  );

  if (permission === 'unavailable') return notice(t('access.unavailable'));
  if (permission === 'denied') {
    return notice(t('access.denied'), {
      label: t('access.openSettings'),
      onPress: () => Linking.openSettings(),
    });
  }
  if (!anyOn) return null;
  if (failed) {
    return notice(t('access.failed'), { label: t('common:retry'), onPress: () => dispatch(checkAccess()) });
  }
  const label = t('access.allow');
  if (permission === 'undetermined') {
    return notice(t('access.undetermined'), { label, onPress: () => dispatch(askForNotifications()) });
  }
  return punctual ? null : notice(t('access.late'), { label, onPress: () => dispatch(askForPunctuality()) });
}
