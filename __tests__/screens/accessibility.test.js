import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

import { MORNING_WINDOW } from '../support/builders';
import { launchApp, renderApp } from '../support/renderApp';
import { BUCEO, createScenario, getAqiCleanerAtNine } from '../support/screenScenario';
import {
  enterSearchText,
  openRoute,
  openTab,
  pressButton,
  setSwitch,
} from '../support/userActions';

const HANDLER_NAMES = ['onClick', 'onChange', 'onChangeText', 'onValueChange'];
// The system gives these native controls their role.
const NATIVE_CONTROL_TYPES = ['TextInput', 'RNCSlider', 'DateTimePicker'];

function isControl(node) {
  return (
    typeof node.type === 'string' &&
    HANDLER_NAMES.some((handlerName) => node.props[handlerName]) &&
    !isHiddenFromAccessibility(node)
  );
}

function describeControl(node) {
  const { type, props } = node;
  const nativeRole = NATIVE_CONTROL_TYPES.find((name) => [type, props.testID].includes(name));
  // TextInput maps aria-label to accessibilityLabel, which its Jest mock omits. Switch does not.
  const label = type === 'TextInput' ? props['aria-label'] : props.accessibilityLabel;
  return {
    role: props.role ?? props.accessibilityRole ?? nativeRole,
    name: label ?? within(node).queryAllByText(/\w/)[0]?.props.children,
  };
}

function expectAccessibleControls() {
  const controls = screen.root.findAll(isControl).map(describeControl);
  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
}

/** Presses each button in turn, and checks the controls before and after every press. */
async function auditScreens(...buttonNames) {
  expectAccessibleControls();
  for (const name of buttonNames) {
    await pressButton(name);
    expectAccessibleControls();
  }
}

describe('every control has a role and an accessible name', () => {
  test('in onboarding and the place pickers', async () => {
    await launchApp(createScenario());

    await auditScreens('I understand', 'Choose a place instead', 'Drop a pin on the map', 'Back');
    await enterSearchText('buceo');
    await auditScreens();
  });

  test('on the Starter tabs, the sheets of Plan and the Paywall', async () => {
    await renderApp({ getAqi: getAqiCleanerAtNine });

    await auditScreens(/^Route options/, 'Close', 'One more route to compare', 'Close');
    for (const tabName of ['Today', 'Places', 'Settings']) {
      await openTab(tabName);
      await auditScreens();
    }
    await auditScreens('Privacy');
  });

  test('on the Plus tabs and their editors', async () => {
    await renderApp({ tier: 'plus', savedPlaces: [BUCEO], outdoorWindow: MORNING_WINDOW });

    await openTab('Today');
    await auditScreens();
    await openTab('Places');
    await auditScreens('Edit Buceo', 'Delete place', 'Close');
    await openTab('Settings');
    await auditScreens('Outdoor window', 'Monday');
  });

  test('on Route Detail, the Schedule sheet, the guided walk and Scheduled Routes', async () => {
    const { location } = await renderApp({ tier: 'plus', getAqi: getAqiCleanerAtNine });
    location.setPromptResponse('granted');
    await openRoute('Park loop');

    await auditScreens(/^Air data: /, 'Close', 'Schedule', 'Schedule route');
    await setSwitch('Watch paired', true);
    await auditScreens('Start guided walk', 'End walk', 'End it now', 'Done', 'Back');
    await openTab('Today');
    await auditScreens('Options for Park loop');
  });
});
