import {must} from '../../simulation/support/must';
import {DISKS} from './disks';
import {Flash} from './Flash';
import {holdingsOf} from './holdings';
import {createPhone, Process} from './Process';

/** A phone with one kind of disk, and the app's current process on it. */
export class Device {
  flash = new Flash();
  phone = createPhone();
  app: Process;

  constructor(private diskName: string) {}

  async launch() {
    do {
      this.app = new Process(this.phone, DISKS[this.diskName](this.flash));
      await this.app.run(({actions}) => actions.catchUp());
    } while (this.app.isKilled);
    checkOpened(this.app);
  }

  shown() {
    return holdingsOf(this.app.state);
  }

  /** What a launch would find if the power went now. It runs on a copy, and so mends nothing. */
  async stored() {
    const phone = createPhone();
    phone.tray.setPermission('denied');
    const app = new Process(phone, this.copyOfDisk());
    await app.run(({actions}) => actions.catchUp());
    checkOpened(app);
    return holdingsOf(app.state);
  }

  copyOfDisk() {
    return DISKS[this.diskName](this.flash.copy());
  }
}

function checkOpened({state: {phase, setAsideCount}}: Process) {
  must(phase === 'ready', 'the app opens', phase);
  must(setAsideCount === 0, 'no record is damaged');
}
