import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import {
  Button,
  CodeBoxes,
  HeroList,
  Sheet,
  Text,
  TextField,
  UiProvider,
  useCelebration,
  useConfirm,
  useToast,
} from '@partiu/app/src/components/ui';
import { i18n } from '@partiu/app/src/i18n';
import { fill, press, see } from './support/steps';

beforeAll(() => i18n.changeLanguage('en'));

async function show(part) {
  render(<UiProvider appearance="light">{part}</UiProvider>);
  // Icons draw once their font has loaded.
  await act(async () => {});
}

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const pressAndroidBack = () => act(async () => fireEvent(modals().at(-1), 'requestClose'));

function Sheets() {
  const [open, setOpen] = useState('first');
  const confirm = useConfirm();
  const toast = useToast();
  const celebrate = useCelebration();
  const leave = async () =>
    (await confirm({ title: 'Discard it?', confirmTitle: 'Discard' })) && setOpen(null);
  const finish = () => {
    setOpen(null);
    celebrate({ title: 'All set' });
  };
  return (
    <>
      <Sheet open={open === 'first'} onClose={leave} title="First">
        <Button title="Save" onPress={() => toast.error('Not saved')} />
        <Button title="Next" onPress={() => setOpen('second')} />
      </Sheet>
      <Sheet open={open === 'second'} onClose={finish} title="Second" />
    </>
  );
}

describe('a sheet', () => {
  test('stays open when its question is dismissed, and closes when it is confirmed', async () => {
    await show(<Sheets />);
    await pressAndroidBack();
    await see('Discard it?');
    await pressAndroidBack();
    expect(screen.queryByText('Discard it?')).toBeNull();
    await see('First');

    await press('Close');
    await press('Discard');
    expect(screen.queryByText('First')).toBeNull();
  });

  test('draws a toast in its own window, where it can be seen', async () => {
    await show(<Sheets />);
    await press('Save');
    expect(modals()[0].findAllByProps({ role: 'alert' })).toContain(screen.getByRole('alert'));
  });

  test('waits for the one before it to leave', async () => {
    await show(<Sheets />);
    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    expect(modals()).toHaveLength(1);
    await see('Second');
    expect(modals()).toHaveLength(1);
    await press('Close');
    await see('All set');
  });

  test('lets go of the one above it before it leaves', async () => {
    const stacked = (open) => (
      <Sheet open={open} onClose={jest.fn()} title="Below">
        <Sheet open onClose={jest.fn()} title="Above" />
      </Sheet>
    );
    await show(stacked(true));
    await waitFor(() => expect(modals().length).toBe(2));
    screen.rerender(<UiProvider appearance="light">{stacked(false)}</UiProvider>);
    expect(modals().length).toBe(1);
    await waitFor(() => expect(modals().length).toBe(0));
  });

  test('steps aside while another screen is in front', async () => {
    const Stack = createNativeStackNavigator();
    const navigation = createNavigationContainerRef();
    await show(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Behind" component={Sheets} />
          <Stack.Screen name="Front">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await see('First');
    await act(async () => navigation.navigate('Front'));
    await waitFor(() => expect(modals().length).toBe(0));
    await act(async () => navigation.goBack());
    await see('First');
  });
});

test.each([
  ['digits', '', 'Code: 123 456', '123456'],
  ['digits', '98', '98123456', '123456'],
  ['letters', '', 'ab3-k9z', 'AB3K9Z'],
])('%s boxes holding "%s" read "%s" as %s', async (kind, value, text, code) => {
  const onComplete = jest.fn();
  await show(
    <CodeBoxes
      label="Code"
      kind={kind}
      value={value}
      onChange={() => {}}
      onComplete={onComplete}
    />,
  );
  await fill('Code', text);
  expect(onComplete.mock.calls).toEqual([[code]]);
});

test('a counter takes an emoji as one character', async () => {
  await show(<TextField label="Note" multiline limit={200} value="Oi 🎉" />);
  await see('4/200');
});

test('a loading button cannot be pressed again', async () => {
  const onPress = jest.fn();
  await show(<Button title="Send" loading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a hero list of 500 rows draws only the first few', async () => {
  const dishes = Array.from({ length: 500 }, (_, index) => `Dish ${index}`);
  await show(
    <HeroList
      title="Bar"
      hero={null}
      header={null}
      data={dishes}
      renderItem={({ item }) => <Text>{item}</Text>}
    />,
  );
  await see('Dish 0');
  expect(screen.getAllByText(/^Dish/).length).toBeLessThan(40);
});
