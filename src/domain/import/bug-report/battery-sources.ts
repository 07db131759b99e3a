import {
  androidCapacityMah,
  androidTemperatureC,
  androidVoltageMv,
} from '@/domain/battery/android-values';
import { plausibleFigures, type BatteryFigures } from '@/domain/battery/figures';
import type { Excerpts, SideExcerpts } from './excerpts';
import { fromHeading, numberIn } from './lines';

/** What each part of a report says about the battery, the most trusted first. */
export function batterySources(excerpts: Excerpts, side: SideExcerpts): BatteryFigures[] {
  return [
    healthInfo(excerpts.healthHal),
    healthInfo(side.oldHealthHal),
    healthLines(excerpts.healthHal),
    healthLines(side.oldHealthHal),
    powerSupply(side.board),
    batteryService(excerpts.battery),
    batteryBroadcast(excerpts.activity),
    kernelLog(excerpts.kernelLog),
    batteryStats(excerpts.batteryStats),
  ];
}

/** The new form prints `batteryFullChargeUah: 1`, and the old one `.batteryFullCharge = 1`. */
function healthInfo(text: string): BatteryFigures {
  const field = (name: string) => numberIn(text, new RegExp(`battery${name}(?::| =) (-?\\d+)\\b`));
  return plausibleFigures({
    designCapacityMah: androidCapacityMah(field('FullChargeDesignCapacityUah')),
    fullChargeCapacityMah: androidCapacityMah(field('FullChargeUah') ?? field('FullCharge')),
    cycleCount: field('CycleCount'),
    systemHealthPct: field('StateOfHealth'),
    voltageMv: androidVoltageMv(field('VoltageMillivolts') ?? field('Voltage')),
    temperatureC: androidTemperatureC(field('TemperatureTenthsCelsius') ?? field('Temperature')),
  });
}

function healthLines(text: string): BatteryFigures {
  return plausibleFigures({
    fullChargeCapacityMah: androidCapacityMah(numberIn(text, /^ *Full charge: (\d+)$/m)),
    cycleCount: numberIn(text, /^ *cycle count: (\d+)$/m),
    voltageMv: androidVoltageMv(numberIn(text, /^ *level: \d+ voltage: (\d+)\b/m)),
    temperatureC: androidTemperatureC(numberIn(text, /^ *level: .* temp: (-?\d+)$/m)),
  });
}

/** The charger and other supplies have blocks with the same keys. */
function powerSupply(text: string): BatteryFigures {
  const blocks = text.split(/^(?:POWER_SUPPLY_NAME=|------ )/m);
  const battery = blocks.find((block) => block.startsWith('battery\n')) ?? '';
  const field = (key: string) => numberIn(battery, new RegExp(`POWER_SUPPLY_${key}=(-?\\d+)\n`));
  return plausibleFigures({
    designCapacityMah: androidCapacityMah(field('CHARGE_FULL_DESIGN')),
    fullChargeCapacityMah: androidCapacityMah(field('CHARGE_FULL')),
    cycleCount: field('CYCLE_COUNT'),
    voltageMv: androidVoltageMv(field('VOLTAGE_NOW')),
    temperatureC: androidTemperatureC(field('TEMP')),
  });
}

function batteryService(text: string): BatteryFigures {
  const state = fromHeading(text, 'Current Battery Service state:');
  // Samsung adds up the percent used, so a hundred make one cycle.
  const usedPct = numberIn(text, /mSavedBatteryUsage: \[?(\d+)\b/);
  return plausibleFigures({
    cycleCount: usedPct === null ? null : Math.floor(usedPct / 100),
    voltageMv: androidVoltageMv(numberIn(state, /^ *voltage: (\d+)$/m)),
    temperatureC: androidTemperatureC(numberIn(state, /^ *temperature: (-?\d+)$/m)),
  });
}

function batteryBroadcast(text: string): BatteryFigures {
  return plausibleFigures({ cycleCount: numberIn(text, /extra\.CYCLE_COUNT=(\d+)\b/) });
}

function kernelLog(text: string): BatteryFigures {
  const lastLine = text.split('healthd: battery l=').at(-1) ?? '';
  return plausibleFigures({
    fullChargeCapacityMah: androidCapacityMah(numberIn(lastLine, / fc=(\d+)\s/)),
    cycleCount: numberIn(lastLine, / cc=(\d+)\s/),
    voltageMv: androidVoltageMv(numberIn(lastLine, / v=(\d+)\s/)),
    temperatureC: numberIn(lastLine, / t=(-?\d+\.\d)\s/),
  });
}

/** `Estimated battery capacity` and `Capacity:` are neither the design nor the full capacity. */
function batteryStats(text: string): BatteryFigures {
  return plausibleFigures({
    designCapacityMah: capacityAfter(text, 'Rated: '),
    fullChargeCapacityMah:
      capacityAfter(text, 'Last learned battery capacity: ') ??
      capacityAfter(text, 'Min learned battery capacity: '),
  });
}

function capacityAfter(text: string, label: string): number | null {
  return androidCapacityMah(numberIn(text, new RegExp(`${label}(\\d+)\\b`)));
}

export interface SamsungFigures {
  /** Samsung's own health figure, its "absolute state of charge". */
  asocPct: number | null;
  /** The advertised capacity, a little above the rated one. */
  typicalCapacityMah: number | null;
}

export function samsungFigures(excerpts: Excerpts): SamsungFigures {
  const asoc = numberIn(excerpts.battery, /mSavedBatteryAsoc: \[?(\d+)\b/);
  return {
    asocPct: asoc !== null && asoc >= 1 && asoc <= 100 ? asoc : null,
    typicalCapacityMah: capacityAfter(excerpts.batteryStats, 'Typical: '),
  };
}
