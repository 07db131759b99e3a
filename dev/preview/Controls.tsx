import type { StandIns } from '../stand-ins';
import type { Fault } from '../stand-ins/faults';
import { Choice, Toggle } from './Choice';
import { loadHistory } from './history';
import { systemDialog } from './system-dialog';

const FAULTS: Fault[] = ['works', 'refuses', 'hangs'];

/** The tab at the top of the preview, which steers the stand-ins. */
export function Controls({ standIns }: { standIns: StandIns }) {
  const open = () =>
    systemDialog((answer) => <Panel standIns={standIns} close={() => answer(null)} />);
  return (
    <button className="preview-tab" onClick={open}>
      Dev
    </button>
  );
}

function Panel({ standIns, close }: { standIns: StandIns; close(): void }) {
  const { ports, hardware, faults } = standIns;
  const { battery, system, phone } = ports;
  const levelPct = Math.floor(battery.settings.levelPct);

  return (
    <>
      <h2>Stand-in phone</h2>
      <button onClick={close}>Done</button>
      <button onClick={() => loadHistory(standIns).then(close)}>Load two weeks of history</button>
      <Choice
        label="System"
        options={['ios', 'android']}
        value={phone.system}
        onChange={(chosen) => location.assign(`?phone=${chosen}`)}
      />
      <Toggle label="App in front" value={system.isInFront()} onChange={system.setInFront} />

      <h2>Battery</h2>
      <Toggle
        label="Plugged in"
        value={battery.settings.isPlugged}
        onChange={(isPlugged) => battery.set({ isPlugged })}
      />
      <Toggle
        label="Pauses at 80%"
        value={battery.settings.limitPct === 80}
        onChange={(pauses) => battery.set({ limitPct: pauses ? 80 : 100 })}
      />
      <Choice
        label="Level (%)"
        options={[...new Set([levelPct, 10, 40, 70, 95])]}
        value={levelPct}
        onChange={(chosen) => battery.set({ levelPct: chosen })}
      />
      <Choice
        label="Level step (%)"
        options={[1, 5]}
        value={battery.settings.stepPct}
        onChange={(stepPct) => battery.set({ stepPct })}
      />
      <Choice
        label="Speed (%/min)"
        options={[0.4, 1, 1.6]}
        value={battery.settings.pctPerMin}
        onChange={(pctPerMin) => battery.set({ pctPerMin })}
      />

      <h2>Permissions and keys</h2>
      <Choice
        label="Photo access"
        options={['granted', 'limited', 'denied']}
        value={ports.media.settings.access}
        onChange={(access) => Object.assign(ports.media.settings, { access })}
      />
      <Toggle
        label="Camera allowed"
        value={hardware.state.isCameraAllowed}
        onChange={(isCameraAllowed) => Object.assign(hardware.state, { isCameraAllowed })}
      />
      <Toggle
        label="Microphone allowed"
        value={hardware.state.isMicrophoneAllowed}
        onChange={(isMicrophoneAllowed) => Object.assign(hardware.state, { isMicrophoneAllowed })}
      />
      <button onClick={() => hardware.pressVolume('up')}>Press volume up</button>
      <button onClick={() => hardware.pressVolume('down')}>Press volume down</button>

      <h2>Faults</h2>
      <Choice
        label="Camera"
        options={FAULTS}
        value={hardware.state.cameraStart}
        onChange={(cameraStart) => Object.assign(hardware.state, { cameraStart })}
      />
      {Object.entries(faults).map(([label, fault]) => (
        <Choice
          key={label}
          label={label}
          options={FAULTS}
          value={fault}
          onChange={(chosen) => Object.assign(faults, { [label]: chosen })}
        />
      ))}
    </>
  );
}
