import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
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
import { show } from './support/show';
import { fill, press, see } from './support/steps';

const modals = () => screen.UNSAFE_queryAllByType(Modal);

/** By Android's back button, or by VoiceOver's escape gesture. */
async function dismiss(title) {
  const heading = await screen.findByText(title);
  const event = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
  await act(async () => fireEvent(heading, event));
}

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

async function showInNavigator(Behind) {
  const Stack = createNativeStackNavigator();
  const navigation = createNavigationContainerRef();
  await show(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Behind" component={Behind} />
        <Stack.Screen name="Front">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigation;
}

describe('a sheet', () => {
  test('stays open when its question is dismissed, and closes when it is confirmed', async () => {
    await show(<Sheets />);
    await dismiss('First');
    await dismiss('Discard it?');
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
    await see('Above');
    screen.rerender(<UiProvider appearance="light">{stacked(false)}</UiProvider>);
    expect(screen.queryByText('Above', { includeHiddenElements: true })).toBeNull();
    expect(modals().length).toBe(1);
    await waitFor(() => expect(modals().length).toBe(0));
  });

  test('shares one modal with those above it on iOS, so that they can all go at once', async () => {
    const navigation = await showInNavigator(() => (
      <Sheet open onClose={jest.fn()} title="Below">
        <Sheets />
      </Sheet>
    ));
    await dismiss('First');
    await see('Discard it?');
    expect(modals().length).toBe(Platform.OS === 'ios' ? 1 : 3);

    await act(async () => navigation.reset({ routes: [{ name: 'Front' }] }));
    await waitFor(() => expect(modals().length).toBe(0));
  });

  test('steps aside while another screen is in front', async () => {
    const navigation = await showInNavigator(Sheets);
    await see('First');
    await act(async () => navigation.navigate('Front'));
    await waitFor(() => expect(modals().length).toBe(0));
    await act(async () => navigation.goBack());
    await see('First');
  });
});

test.each([
  ['covered', (navigation) => navigation.navigate('Front')],
  ['closed', (navigation) => navigation.reset({ routes: [{ name: 'Front' }] })],
])('a question is withdrawn as a no when its screen is %s', async (_, leave) => {
  const answered = jest.fn();
  const navigation = await showInNavigator(function Asker() {
    const confirm = useConfirm();
    const ask = () => confirm({ title: 'Delete it?', confirmTitle: 'Delete' }).then(answered);
    return <Button title="Ask" onPress={() => void ask()} />;
  });
  await press('Ask');
  await see('Delete it?');

  await act(async () => leave(navigation));
  await waitFor(() => expect(modals().length).toBe(0));
  expect(answered.mock.calls).toEqual([[false]]);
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
