import {createPretendReminders} from '../../dev/standIns/pretendReminders';
import {createPretendStore} from '../../dev/standIns/pretendStore';
import {createTestReminders} from '../support/testReminders';
import {describeBillingContract} from './billing';
import {describeRemindersContract} from './reminders';

describeBillingContract('the pretend store', () => {
  const store = createPretendStore();
  return {
    ...store,
    setOutcome: outcome => store.state.setState({outcome}),
    reinstall: () => store.state.setState({isOnPhone: false}),
  };
});

for (const [name, create] of Object.entries({
  'the browser version': createPretendReminders,
  'the test version': createTestReminders,
})) {
  describeRemindersContract(name, () => {
    const now = () => Date.parse('2027-03-01T13:00:00Z');
    const tray = create(now);
    return {
      ...tray,
      now,
      setPermission: permission => tray.state.setState({permission}),
      pending: () => tray.state.getState().pending,
    };
  });
}
