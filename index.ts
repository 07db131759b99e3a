import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { phonePorts } from '@/platform';

registerRootComponent(() => createElement(App, { ports: phonePorts }));
