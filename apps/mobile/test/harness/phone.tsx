import { randomUUID } from 'node:crypto';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { App } from '../../src/app.tsx';
import { loadSessionStore } from '../../src/session/session-store.ts';
import type { AcceptanceServer } from './acceptance-server.ts';
import { createFakeServices, type FakeServices } from './fake-services.ts';

const PRESSABLE_ROLES = /^(button|tab|radio|checkbox|link|menuitem)$/;

type Label = string | RegExp;
export type Phone = Awaited<ReturnType<typeof launchApp>>;

/** Every phone of a test is in one tree: presses on an earlier `render()` would be ignored. */
const runningApps = createStore<Record<string, { services: FakeServices; launchId: string }>>(
  () => ({}),
);
afterEach(() => runningApps.setState({}, true));

function Phones() {
  return Object.entries(useStore(runningApps)).map(([phoneId, { services, launchId }]) => (
    <View key={phoneId} testID={phoneId}>
      <App key={launchId} services={services} />
    </View>
  ));
}

async function mountApp(phoneId: string, services: FakeServices) {
  if (Object.keys(runningApps.getState()).length === 0) {
    await render(<Phones />);
  }
  await act(() => runningApps.setState({ [phoneId]: { services, launchId: randomUUID() } }));
}

/** Launches the app on a new phone, signed in as `member` if one is given. */
export async function launchApp(
  server: AcceptanceServer,
  member?: { id: string; token: string },
  services = createFakeServices(server),
) {
  if (member) {
    const sessionStore = await loadSessionStore(services);
    await sessionStore.getState().startSession({ userId: member.id, token: member.token });
  }
  const phoneId = randomUUID();
  await mountApp(phoneId, services);
  const queries = within(screen.getByTestId(phoneId));

  function getDialog() {
    if (!services.dialogs.openDialog) {
      throw new Error('no dialog is open');
    }
    return services.dialogs.openDialog;
  }

  function getDialogAction(label: string) {
    const { items } = getDialog();
    const item = items.find((candidate) => candidate.label === label);
    if (!item) {
      throw new Error(
        `label ${label} is not among ${items.map((other) => other.label).join(', ')}`,
      );
    }
    return () => {
      services.dialogs.openDialog = undefined;
      item.onPress();
    };
  }

  const phone = {
    ...queries,
    services,
    /** Waits for the enabled control with this accessible name, and presses it. */
    async press(label: Label) {
      await fireEvent.press(
        await queries.findByRole(PRESSABLE_ROLES, { name: label, disabled: false }),
      );
    },
    /** Waits for a system alert, and returns its title and message. */
    findDialog: () => waitFor(getDialog),
    async pressDialogButton(label: string) {
      await act(await waitFor(() => getDialogAction(label)));
    },
    async pressMenuItem(label: string) {
      if (services.dialogs.showActionSheet) {
        await phone.pressDialogButton(label);
      } else {
        await fireEvent.press(await queries.findByRole('menuitem', { name: label }));
      }
    },
    /** Replaces the text of the field with this label. */
    async typeText(label: Label, text: string) {
      await fireEvent.changeText(await queries.findByLabelText(label), text);
    },
    /** Sets the switch or slider with this label. */
    async setValue(label: Label, value: boolean | number) {
      await fireEvent(await queries.findByLabelText(label), 'valueChange', value);
    },
    /** Answers the open date picker with ISO 8601 text. */
    async pickDate(isoText: string) {
      await phone.typeText('Picker value', isoText);
      await phone.press('Use this value');
    },
    /** Pops the top screen, as the native header's back button or the back gesture does. */
    async navigateBack() {
      const screens = screen.getByTestId(phoneId).queryAll((node) => 'onDismissed' in node.props);
      await act(() => screens.at(-1)?.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
    },
    setOnline: (isOnline: boolean) => act(() => services.network.setOnline(isOnline)),
    setAppState: (...appState: Parameters<FakeServices['device']['setAppState']>) =>
      act(() => services.device.setAppState(...appState)),
    /** Kills the app and opens it again. Only the phone's storage remains. */
    restartApp: () => mountApp(phoneId, services),
  };
  return phone;
}

/** Signs in through the screens, from the welcome screen. */
export async function signInWithEmail(server: AcceptanceServer, phone: Phone, email: string) {
  await phone.press('Continue with email');
  await phone.typeText('Email', email);
  await phone.press('Send code');
  await phone.findByText('Enter your code');
  await phone.typeText('Code', await server.getSignInCode(email));
}

export async function signOut(phone: Phone) {
  await phone.press('You');
  await phone.press('Settings');
  await phone.press('Sign out');
  await phone.pressDialogButton('Sign out');
  await phone.findByText('Continue with email');
}
