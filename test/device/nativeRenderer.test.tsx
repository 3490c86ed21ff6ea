// Renders the app with React Native's own components, which the browser tests replace with react-native-web.
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { generateSampleLog } from '../../dev/sampleLog/generateSampleLog';
import { createApp } from '../../src/app/createApp';
import { deviceViewPlatform } from '../../src/device/viewPlatform';
import { createTestApp } from '../support/testApp';
import { createTestServices } from '../support/testDevice';

jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const NOW = '2027-05-09T18:50';

const renderSampleLog = async () => {
  const records = generateSampleLog({
    now: new Date(NOW),
    seed: 1,
    monthCount: 3,
    language: 'en',
  });
  const { device } = await createTestApp({ now: NOW, records });
  const { App } = createApp(createTestServices(device), deviceViewPlatform);
  render(<App />);
};

/** A browser displays such strings, but on a phone they are errors. */
const listStringsOutsideText = node => {
  if (typeof node === 'string') return [node];
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(listStringsOutsideText);
};

const pressButton = async name => {
  const [element] = await screen.findAllByRole('button', { name });
  fireEvent.press(element);
};

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

test.each([
  ['Home', 'Add visit', 'Same as last visit'],
  ['Home', 'Add cost', 'Payee and coverage'],
  ['Home', 'History', 'May 2027'],
  ['Cycles', /^Cycle \d/, 'Timeline'],
  ['Cycles', 'Treatment history', 'Retrievals'],
  ['Meds', 'Add medication', 'Every few days'],
  ['Meds', 'Dose history', 'Fri, 7 May'],
  ['Costs', 'Year', 'Fiscal year'],
  ['Settings', 'Back up', 'Save backup'],
  ['Settings', 'About Koyori', 'Open-source licences'],
])('%s > %s renders its content', async (tabName, buttonName, expectedText) => {
  await renderSampleLog();
  await pressButton(tabName);
  await pressButton(buttonName);
  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
});
