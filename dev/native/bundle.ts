import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {ROOT, hermesc, reactNative, type PhonePlatform} from './tools';

/** Bundles as a release build does, and gives the project paths of all that went in. */
export function bundle(
  entry: string,
  platform: PhonePlatform,
  output: string,
): string[] {
  const sourceMap = `${output}.map`;
  reactNative(
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${output}`,
    `--sourcemap-output=${sourceMap}`,
  );
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return sources.map(source =>
    path.relative(ROOT, path.resolve(ROOT, source)).replaceAll(path.sep, '/'),
  );
}

/** Compiles a bundle as a release build does, and gives the size of its bytecode. */
export function compile(bundleFile: string): number {
  const bytecode = `${bundleFile}.hbc`;
  hermesc(
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    bundleFile,
  );
  return statSync(bytecode).size;
}
