// All of a phone build that needs no SDK: autolinking, codegen, Metro and hermesc.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {bundle, compile} from './bundle';
import {NATIVE_LIBRARIES, autolinkingFaults, codegenFaults} from './linking';
import {inMegabytes, releaseFaults} from './releaseRules';
import {HAS_HERMESC, PLATFORMS, type PhonePlatform} from './tools';

const DEV_ENTRY = 'dev/native/index.js';
const PRETEND_STORE = 'dev/standIns/pretendStore.ts';

function faultsOf(platform: PhonePlatform, folder: string): string[] {
  const release = path.join(folder, 'release.js');
  const sources = bundle('index.js', platform, release);
  const bytes = HAS_HERMESC ? compile(release) : 0;
  const size = HAS_HERMESC
    ? `${inMegabytes(bytes)} of bytecode`
    : `bytecode NOT CHECKED (no hermesc for ${process.arch})`;
  console.log(
    `${platform}: ${size}, ${sources.length} modules, ${NATIVE_LIBRARIES.length} native libraries`,
  );
  const devSources = bundle(DEV_ENTRY, platform, path.join(folder, 'dev.js'));
  return [
    ...releaseFaults(sources, bytes),
    ...(devSources.includes(PRETEND_STORE)
      ? []
      : [`${DEV_ENTRY} bundles without the pretend store`]),
    ...autolinkingFaults(platform),
    ...codegenFaults(platform, path.join(folder, 'codegen')),
  ];
}

function check(platform: PhonePlatform): string[] {
  const folder = mkdtempSync(path.join(tmpdir(), `goodthru-${platform}-`));
  try {
    return faultsOf(platform, folder);
  } catch (error) {
    return [String(error)];
  } finally {
    rmSync(folder, {recursive: true, force: true});
  }
}

for (const platform of PLATFORMS) {
  const faults = check(platform);
  if (faults.length > 0) {
    faults.forEach(fault => console.error(`${platform}: ${fault}`));
    process.exitCode = 1;
  } else {
    console.log(
      `${platform}: release bundle, dev entry, autolinking and codegen pass`,
    );
  }
}
