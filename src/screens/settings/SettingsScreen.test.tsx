import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../app/testing/renderApp';
import { cityChosen, selectPrayerSetup } from '../../state/prayerSettings';

async function openSettings() {
  const app = await renderApp('/postavke');
  const chooseCity = (cityId) => act(() => app.store.dispatch(cityChosen({ cityId })));
  await chooseCity('sarajevo');
  await screen.findByLabelText('Akšam');
  return { chooseCity, setup: () => selectPrayerSetup(app.store.getState()) };
}

async function type(label, text) {
  for (let length = 0; length <= text.length; length++) {
    await fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
  }
  await fireEvent(screen.getByLabelText(label), 'blur');
}

test('an angle with a comma is taken', async () => {
  const { setup } = await openSettings();
  await type('Ugao za zoru (°)', '17,5');
  expect(setup().method.fajrAngle).toBe(17.5);
});

test('a value out of range is refused with its limits, stays in the field, and changes nothing', async () => {
  const { setup } = await openSettings();
  await type('Akšam', '+2');
  await type('Akšam', '-100');
  expect(screen.getByText('Upiši cijeli broj od −60 do 60.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Akšam')).toHaveDisplayValue('-100');
  expect(setup().offsets).toEqual({ maghrib: 2 });
});

test("one city's minutes do not follow to another", async () => {
  const { setup, chooseCity } = await openSettings();
  await type('Akšam', '−5');
  await chooseCity('berlin');
  expect(setup().offsets).toEqual({});
  await chooseCity('sarajevo');
  expect(screen.getByLabelText('Akšam')).toHaveDisplayValue('−5');
});

test('the defaults can be restored', async () => {
  const { setup } = await openSettings();
  await fireEvent.press(screen.getByText('Dvije dužine sjene'));
  await type('Zora', '5');
  await fireEvent.press(screen.getByText('Vrati zadanu vaktiju'));
  expect([setup().method.asrFactor, setup().offsets]).toEqual([1, {}]);
  expect(screen.getByLabelText('Zora')).toHaveDisplayValue('0');
});
