import path from 'node:path';
import xcode from 'xcode';
import {pathOf} from './projectFiles';

const project = xcode
  .project(pathOf('ios/Goodthru.xcodeproj/project.pbxproj'))
  .parseSync();
const objects = Object.assign(
  {},
  ...Object.values(project.hash.project.objects),
);
const target = project.getFirstTarget().firstTarget;

const unquote = (value = '') =>
  String(value).startsWith('"') ? JSON.parse(value) : String(value);
const objectsIn = list => list.map(({value}) => objects[value]);

function pathsUnder(id: string, folder: string): [string, string][] {
  const {children, path: own} = objects[id];
  const here = path.join(folder, unquote(own));
  return children
    ? children.flatMap(({value}) => pathsUnder(value, here))
    : [[id, here]];
}

const paths = new Map(
  pathsUnder(project.getFirstProject().firstProject.mainGroup, 'ios'),
);
const phases = objectsIn(target.buildPhases);

export const hasObject = (id: string) => id in objects;

export const filesOfPhase = (name: 'Sources' | 'Resources'): string[] =>
  objectsIn(phases.find(({isa}) => isa === `PBX${name}BuildPhase`).files).map(
    ({fileRef}) => paths.get(fileRef),
  );

export const scriptOfPhase = (name: string): string =>
  unquote(phases.find(phase => unquote(phase.name) === name).shellScript);

export const CONFIGURATIONS = objectsIn(
  objects[target.buildConfigurationList].buildConfigurations,
).map(({name, buildSettings}) => [
  name,
  Object.fromEntries(
    Object.entries(buildSettings).map(([key, value]) => [
      key,
      Array.isArray(value) ? value : unquote(value),
    ]),
  ),
]);
