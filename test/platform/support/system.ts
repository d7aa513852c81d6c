export const SYSTEMS = ['ios', 'android'] as const;

export type System = (typeof SYSTEMS)[number];

/** Makes `Platform` answer as that system. Jest still picks a library's `.ios` files. */
export function runAs(system: System, androidApi = 36) {
  const {Platform} = require('react-native');
  Platform.OS = system;
  Platform.select = choices =>
    choices[system] ?? choices.native ?? choices.default;
  Object.defineProperty(Platform, 'Version', {
    value: system === 'android' ? androidApi : '26.0',
    configurable: true,
  });
}

export const settle = () => new Promise(resolve => setImmediate(resolve));
