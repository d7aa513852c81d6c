import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Makes the production browser build and serves it on loopback. */
export async function serveBuild(): Promise<{
  url: string;
  close(): Promise<void>;
}> {
  const {build, preview} = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'goodthru-'));
  await build({logLevel: 'error', build: {outDir}});
  const server = await preview({logLevel: 'error', build: {outDir}});
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async close() {
      await server.close();
      rmSync(outDir, {recursive: true});
    },
  };
}
