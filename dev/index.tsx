import { registerRootComponent } from 'expo';
import { App } from '@/App';
import './preview/preview.css';
import { browserHost } from './preview/browser-host';
import { Controls } from './preview/Controls';
import { createStandIns } from './stand-ins';

const standIns = createStandIns(browserHost);

function Preview() {
  return (
    <>
      <App ports={standIns.ports} />
      <Controls standIns={standIns} />
    </>
  );
}

registerRootComponent(Preview);
