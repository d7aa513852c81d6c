import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {ROOT, reactNative, type PhonePlatform} from './tools';

interface Autolinking {
  dependencies: Record<
    string,
    {platforms: Record<PhonePlatform, object | null>}
  >;
}

const fileOf = (library: string, file: string): string =>
  path.join(ROOT, 'node_modules', library, file);

export const NATIVE_LIBRARIES = Object.keys(dependencies).filter(library =>
  existsSync(fileOf(library, 'android')),
);

export function autolinkingFaults(platform: PhonePlatform): string[] {
  const linked: Autolinking = JSON.parse(reactNative('config'));
  return NATIVE_LIBRARIES.filter(
    library => !linked.dependencies[library]?.platforms[platform],
  ).map(library => `${library} is not autolinked`);
}

export function codegenFaults(
  platform: PhonePlatform,
  folder: string,
): string[] {
  reactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`);
  const written = readdirSync(folder, {recursive: true, encoding: 'utf8'});
  return NATIVE_LIBRARIES.filter(library => {
    const {codegenConfig}: {codegenConfig?: {name: string}} = JSON.parse(
      readFileSync(fileOf(library, 'package.json'), 'utf8'),
    );
    return (
      codegenConfig && !written.some(file => file.includes(codegenConfig.name))
    );
  }).map(library => `codegen wrote nothing for ${library}`);
}
