const path = require('node:path');
const {paths} = require('./tsconfig.json').compilerOptions;

const alias = Object.fromEntries(
  Object.entries(paths).map(([shorthand, [folder]]) => [
    path.dirname(shorthand),
    path.dirname(folder),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin has to come last.
  plugins: [
    ['module-resolver', {alias, cwd: __dirname}],
    'react-native-worklets/plugin',
  ],
};
