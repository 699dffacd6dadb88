import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../app/testing/renderApp';
import * as translation from './Translation';

test('an idle index renders a Reader that shows nothing and saves nothing, and a tap then opens the real one', async () => {
  const drawn = jest.spyOn(translation, 'Translation');
  jest.useFakeTimers();
  const { storage } = await renderApp('/kuran');
  await screen.findByTestId('continue-reading');
  const saved = new Map(storage.data);
  for (let second = 0; second < 8; second++) await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(drawn).toHaveBeenCalled();
  expect(screen.queryByTestId('reader-page', { includeHiddenElements: true })).toBeNull();
  expect(storage.data).toEqual(saved);
  expect(screen.getByTestId('surah-114')).toBeOnTheScreen();

  await fireEvent.press(screen.getByTestId('surah-3'));
  expect(await screen.findByTestId('arabic-3-1')).toBeOnTheScreen();
  await fireEvent.press(screen.getByLabelText('Nazad'));
  expect(await screen.findByTestId('continue-reading')).toHaveTextContent(/str. 50/);
  jest.useRealTimers();
});
