import type {Files, ShareOutcome} from '@services/files';

async function download(name: string, content: Blob): Promise<ShareOutcome> {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
  return 'shared';
}

export const browserFiles: Files = {
  sharePng: (name, base64) =>
    download(
      name,
      new Blob([Uint8Array.from(atob(base64), byte => byte.charCodeAt(0))], {
        type: 'image/png',
      }),
    ),
  shareJson: (name, text) =>
    download(name, new Blob([text], {type: 'application/json'})),
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        hidden: true,
      });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? {size: file.size, readText: () => file.text()} : null);
      };
      document.body.append(input);
      input.click();
    }),
  // A browser keeps no copies of its own.
  discardCopies: async () => {},
};
