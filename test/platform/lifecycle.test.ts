import {AppState} from 'react-native';
import {deviceLifecycle} from '@platform/lifecycle';

it.each([
  ['active', true],
  ['unknown', true],
  ['inactive', false],
  ['background', false],
])('takes the state %s as in front: %s', (state, inFront) => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mockImplementationOnce((_, tell) => {
    tell(state);
    return {remove};
  });
  deviceLifecycle.onChange(listener)();

  expect(deviceLifecycle.isInFront()).toBe(inFront);
  expect(listener.mock.calls).toEqual([[inFront]]);
  expect(remove).toHaveBeenCalled();
});
