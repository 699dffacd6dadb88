// Keeps the session and the Reader's link in step, so that a reload stays put and a new link is followed.
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { showAddress } from '../../device/address';
import { pageParams } from '../../ui/quran/readerLink';
import type { ReaderParams } from '../../ui/routes';
import type { Entry } from './entry';
import type { Session } from './session';

/** New parameters re-render every navigator, so they wait for a pause in the turning. */
const PARAMS_DELAY_MS = 1000;

const addressOf = ({ scope, number, nacin }: ReaderParams): string => `${scope}/${number}/${nacin ?? ''}`;

export function useAddress(session: Session, params: ReaderParams, entry: Entry): void {
  const navigation = useNavigation<NavigationProp<{ Reader: ReaderParams }, 'Reader'>>();
  const address = addressOf(params);
  const latest = useRef(address);
  // Addresses that came from the session. They arrive back as parameters, perhaps a page turn late.
  const echoes = useRef<string[]>([]);

  const follow = useEffectEvent(() => {
    const echo = echoes.current.indexOf(address);
    if (echo >= 0) return void echoes.current.splice(0, echo + 1);
    latest.current = address;
    session.enter(entry);
  });
  const opened = useRef(false);
  useEffect(() => {
    if (opened.current) return follow();
    opened.current = true;
    // The session already stands on its first entry. Saving that can follow the first frame.
    setTimeout(session.savePlace);
  }, [address, session]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = session.subscribe(() => {
      const { placeId, page, mode } = session.getState();
      const next = { nacin: undefined, ...pageParams(page, mode) };
      if (!placeId || addressOf(next) === latest.current) return;
      latest.current = addressOf(next);
      if (navigation.isFocused()) showAddress(`/kuran/${next.scope}/${next.number}`, { nacin: next.nacin });
      clearTimeout(timer);
      timer = setTimeout(() => {
        echoes.current.push(addressOf(next));
        navigation.setParams(next);
      }, PARAMS_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [navigation, session]);
}
