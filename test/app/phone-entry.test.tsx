import NetInfo from '@react-native-community/netinfo';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, I18nManager, Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import App from '../../App';
import { endSession } from '../../src/api/session';
import { phone } from '../../src/phone';
import { accountStorage, deviceStorage } from '../../src/utils/storage';

const API = 'http://localhost:3000';
const ID = '11111111-1111-4111-8111-111111111111';
const names = { name_en: 'Baghdad', name_ar: 'بغداد', name_ku: 'بەغداد' };
const poster = {
  id: 'poster',
  name: 'Test Relief',
  kind: 'organization',
  verified: true,
  review: 'verified',
  governorate_code: 'IQ-BG',
};
const donor = {
  id: 'user',
  name: 'Test Donor',
  phone: '+9647701234567',
  language: 'en',
  role: 'donor',
  push_token: null,
  poster: null,
};
const item = {
  id: ID,
  title: 'Heart surgery',
  status: 'open',
  target_iqd: 90_000,
  raised_iqd: 0,
  remaining_iqd: 90_000,
  delivered_iqd: 0,
  poster,
};
const gift = {
  id: 'gift',
  case: item,
  method: 'card',
  status: 'awaiting_payment',
  amount_iqd: 25_000,
  checkout_url: 'https://pay.example/session/1',
};

jest.useFakeTimers();
const registered = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [appName, getEntry] = registered.mock.calls.at(-1);
const Entry = getEntry();

/** Starts the app against canned replies. Routes that are not given answer with an empty list. */
async function launch(user?, app = <Entry />) {
  const replies = {
    '/reference': {
      categories: [],
      governorates: [{ code: 'IQ-BG', ...names }],
      card_payments: true,
      public_url: API,
    },
    '/me': user,
    [`/cases/${ID}`]: item,
    '/donations': gift,
    '/donations/gift': gift,
  };
  global.fetch = jest.fn(async url =>
    Response.json(
      replies[url.replace(API, '')] ?? {
        items: [],
        next_cursor: null,
        unread: 0,
      },
    ),
  );
  await deviceStorage.setItem('language', 'en');
  if (user) {
    await accountStorage.setItem(
      'session',
      JSON.stringify({ token: 'token', userId: user.id }),
    );
  }
  await render(app);
}

// The sheet's mock draws in place, inside the part that a real sheet hides from screen readers.
const tap = async text =>
  fireEvent.press(
    (await screen.findAllByText(text, { includeHiddenElements: true })).at(-1),
  );
const native = type => screen.container.queryAll(node => node.type === type)[0];

async function openForm(title) {
  await launch({ ...donor, role: 'poster', poster });
  await tap('Manage');
  await tap(title);
}

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));
afterEach(() => act(endSession));

test('the entry registers Himma, and points the network probe at our server before using it', async () => {
  await launch();
  expect(await screen.findByText('Welcome to Himma')).toBeOnTheScreen();
  expect(appName).toBe('Himma');
  const [{ reachabilityUrl, reachabilityTest }] =
    NetInfo.configure.mock.calls[0];
  expect([
    reachabilityUrl,
    await reachabilityTest({ status: 200 }),
    await reachabilityTest({ status: 503 }),
  ]).toEqual([`${API}/health`, true, false]);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('each language sets both of I18nManager’s flags', async () => {
  const flags = [
    jest.spyOn(I18nManager, 'allowRTL'),
    jest.spyOn(I18nManager, 'forceRTL'),
  ];
  await launch();
  for (const [language, rightToLeft] of [
    ['کوردی', true],
    ['English', false],
    ['العربية', true],
  ]) {
    await tap(language);
    flags.forEach(flag => expect(flag).toHaveBeenLastCalledWith(rightToLeft));
  }
  expect(screen.getByText('أهلاً بك في همّة')).toHaveStyle({ direction: 'rtl' });
});

test('the payment view keeps nothing, shows each host, and leaves the result to the server', async () => {
  Linking.getInitialURL.mockResolvedValue(`himma://cases/${ID}`);
  await launch(donor);
  for (const step of ['Donate', '25,000', 'Continue to payment']) {
    await tap(step);
  }
  await screen.findByText('pay.example');
  const view = () => native('WebView').props;
  expect(view()).toMatchObject({
    incognito: true,
    source: { uri: gift.checkout_url },
  });
  expect(
    Object.keys(view()).filter(name => /^injected|onMessage/.test(name)),
  ).toEqual([]);

  const url = 'https://pay.example@bank.example/payments/return';
  expect(view().onShouldStartLoadWithRequest({ url })).toBe(true);
  await act(() => view().onNavigationStateChange({ url }));
  expect(screen.getByText('bank.example')).toBeOnTheScreen();

  await act(() =>
    expect(
      view().onShouldStartLoadWithRequest({
        url: `${API}/payments/return?result=paid`,
      }),
    ).toBe(false),
  );
  expect(await screen.findByText(/do not pay again/)).toBeOnTheScreen();
});

test('the photo picker may be cancelled, refused or used', async () => {
  const upload = {
    open() {},
    setRequestHeader() {},
    send: jest.fn(),
    upload: {},
  };
  global.XMLHttpRequest = jest.fn(() => upload);
  global.FormData = jest.requireActual(
    'react-native/Libraries/Network/FormData',
  ).default;
  await openForm('New case');
  const pick = result => {
    launchImageLibrary.mockResolvedValueOnce(result);
    return tap('Add a photo');
  };

  await pick({ didCancel: true });
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      selectionLimit: 6,
      maxWidth: 1600,
      assetRepresentationMode: 'compatible',
    }),
  );
  await pick({ errorCode: 'permission' });
  expect(await screen.findByText(/may not open your photos/)).toBeOnTheScreen();
  expect(upload.send).not.toHaveBeenCalled();

  await pick({ assets: [{ uri: 'file:///shrunk.jpg', type: 'image/jpeg' }] });
  expect(upload.send.mock.calls[0][0].getParts().at(-1)).toMatchObject({
    fieldName: 'file',
    uri: 'file:///shrunk.jpg',
  });
  await act(() => upload.upload.onprogress({ loaded: 1, total: 4 }));
  expect(screen.getByLabelText('Uploading')).toHaveAccessibilityValue({
    now: 25,
  });
  await act(() =>
    Object.assign(upload, { status: 201, response: { id: ID } }).onload(),
  );
  expect(await screen.findByText('Cover')).toBeOnTheScreen();
});

test('the date picker works in Baghdad time, and cancelling changes nothing', async () => {
  await openForm('New blood request');
  await tap('Choose');
  expect(native('NativeDatePicker').props).toMatchObject({
    mode: 'date',
    timeZoneOffsetInMinutes: 180,
    locale: 'en',
    title: 'Needed by',
    cancelText: 'Cancel',
  });
  await act(() =>
    native('NativeDatePicker').props.onConfirm(
      new Date('2031-01-31T21:30:00Z'),
    ),
  );
  await tap('1 February 2031');
  await act(() => native('NativeDatePicker').props.onCancel());
  expect(native('NativeDatePicker')).toBeUndefined();
  expect(screen.getByText('1 February 2031')).toBeOnTheScreen();
});

test('pulling the list down reads it again', async () => {
  await launch(donor);
  await screen.findByText('No open cases match these filters');
  fetch.mockClear();
  await act(() =>
    native('RCTScrollView').props.refreshControl.props.onRefresh(),
  );
  expect(fetch).toHaveBeenCalledWith(`${API}/cases`, expect.anything());
});

test('a push token that is handed in reaches the account', async () => {
  const source = onToken => {
    onToken('device-token');
    return () => {};
  };
  await launch(
    donor,
    <App apiUrl={API} device={phone} pushTokenSource={source} />,
  );
  await waitFor(() =>
    expect(fetch).toHaveBeenCalledWith(
      `${API}/me`,
      expect.objectContaining({
        method: 'PATCH',
        body: expect.stringContaining('"push_token":"device-token"'),
      }),
    ),
  );
});
