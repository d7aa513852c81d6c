import {seededRandom} from '../simulation/support/random';
import {Tally} from '../simulation/support/tally';
import {Device} from './support/Device';
import {DISKS} from './support/disks';
import {FAULTS} from './support/Flash';
import {Sequence} from './support/Sequence';

const {FAULT_POINTS, SEED} = process.env;
const SHORT_RUN_POINTS = 450;
const NO_TIMEOUT = 2 ** 31 - 1;

const diskNames = Object.keys(DISKS);

async function play(diskName, seed, fault?, write = 0) {
  const device = new Device(diskName);
  if (fault) {
    device.flash.faults.set(write, fault);
  }
  const luck = seededRandom((seed * 1000 + write) * 10 + FAULTS.indexOf(fault));
  const sequence = new Sequence(device, seed, luck);
  try {
    await sequence.play();
  } catch (error) {
    const where = fault ? `write ${write} ${fault}` : 'no fault';
    const heading = `SEED=${seed} on ${diskName}, ${where}. The steps:`;
    throw new Error([error.message, heading, ...sequence.steps].join('\n'), {
      cause: error,
    });
  }
  return device.flash;
}

async function strikeEveryWrite(diskName, seed, tally) {
  const {writes} = await play(diskName, seed);
  for (let write = 0; write < writes; write++) {
    for (const fault of FAULTS) {
      const {struck} = await play(diskName, seed, fault, write);
      tally.add('fault points', Math.min(struck, 1));
    }
  }
  tally.add('sequences');
}

test.each(diskNames)(
  'nothing is lost, doubled or half done, whichever write goes wrong: %s',
  async diskName => {
    const points = Number(FAULT_POINTS ?? SHORT_RUN_POINTS) / diskNames.length;
    const tally = new Tally();
    let seed = Number(SEED ?? diskNames.indexOf(diskName) + 1);
    do {
      await strikeEveryWrite(diskName, seed, tally);
      seed += diskNames.length;
    } while (!SEED && tally.counts['fault points'] < points);
    if (FAULT_POINTS) {
      tally.print(diskName);
    }
  },
  NO_TIMEOUT,
);
