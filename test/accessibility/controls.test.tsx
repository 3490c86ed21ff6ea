import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { getI18n } from '../../src/features/localisation/i18n';
import { CheckboxField } from '../../src/shared/ui/fields/CheckboxField';
import { Sheet } from '../../src/shared/ui/overlays/Sheet';
import { Touchable } from '../../src/shared/ui/Touchable';

jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/mock'),
);
// The sheet's mock renders no animated backdrop.
jest.mock('react-native-reanimated', () => ({}));

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const wrapper = ({ children }) => (
  <I18nextProvider i18n={getI18n('en')}>
    <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
  </I18nextProvider>
);

test('a tab is a selected button on iOS', () => {
  render(<Touchable role="tab" aria-selected aria-label="Home" />);
  expect(
    screen.queryByRole('button', { name: 'Home', selected: true }),
  ).not.toBeNull();
});

test("a checkbox's name includes its description", () => {
  render(<CheckboxField label="Gonal-f" description="150 IU" value />);
  expect(
    screen.queryByRole('checkbox', { name: 'Gonal-f, 150 IU', checked: true }),
  ).not.toBeNull();
});

test('a sheet is hidden while another covers it', () => {
  const buildSheets = isCovered => (
    <Sheet title="Correct record" isOpen>
      <Sheet title="Date taken" isOpen={isCovered} />
    </Sheet>
  );
  render(buildSheets(false), { wrapper });
  expect(screen.queryByText('Correct record')).not.toBeNull();

  screen.rerender(buildSheets(true));
  expect(screen.queryByText('Correct record')).toBeNull();
});
