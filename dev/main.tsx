import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name} from '../app.json';
import {services} from './browserPhone';
import {Notifications} from './panel/Notifications';
import {Panel} from './panel/Panel';

const Root = (): ReactNode => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});

createRoot(document.getElementById('controls') as HTMLElement).render(
  <>
    <Notifications />
    <Panel />
  </>,
);
