import axios from 'axios';
import CheapRuler from 'cheap-ruler';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

// Each group sets one switch. `options` maps a button's label to the value.
const SWITCH_GROUPS = [
  { title: 'Connection', name: 'isOffline', options: { Online: false, Offline: true } },
  {
    title: 'Clock',
    name: 'clockOffsetMs',
    options: { Now: 0, '+12 h': 12 * HOUR_MS, '+2 days': 2 * DAY_MS, '+31 days': 31 * DAY_MS },
  },
  { title: 'Free space', name: 'freeBytes', options: { Real: null, '1 MB': 1e6 } },
  { title: 'Store', name: 'isStoreReachable', options: { Reachable: true, Unreachable: false } },
  {
    title: 'Next purchase',
    name: 'purchaseOutcome',
    options: { Succeeds: 'succeed', 'Is cancelled': 'cancel', Fails: 'fail' },
  },
  { title: 'Store account', name: 'storeSubscription', options: { 'No purchase history': null } },
  {
    title: 'Location permission (browser)',
    name: 'locationPermission',
    options: { 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied' },
  },
  {
    title: 'Location services (browser)',
    name: 'hasLocationServices',
    options: { On: true, Off: false },
  },
];

const SERVER_FAULTS = {
  Normal: { mode: 'none', delay_s: 0 },
  'Delay 3 s': { mode: 'none', delay_s: 3 },
  'Delay 15 s': { mode: 'none', delay_s: 15 },
  'Error 500': { mode: 'error', delay_s: 0 },
  Offline: { mode: 'offline', delay_s: 0 },
};

const SIMULATED_FIXES = {
  'On the first route': { offsetMeters: 0 },
  '200 m east of it': { offsetMeters: 200 },
  'Low accuracy': { offsetMeters: 0, accuracyMeters: 180 },
  '5 minutes old': { offsetMeters: 200, ageMs: 5 * MINUTE_MS },
};

export function listControlGroups(switches, { api }) {
  async function simulateFix({ offsetMeters, ...fixProperties }) {
    const { data } = await api.getJson('/routes');
    const { coordinates } = data.routes[0].geometry;
    const midpoint = coordinates[Math.floor(coordinates.length / 2)];
    const point = new CheapRuler(midpoint[1], 'meters').offset(midpoint, offsetMeters, 0);
    switches.setValues({ position: { point, ...fixProperties } });
  }

  function createSwitchControl(name, label, value) {
    return {
      label,
      isSelected: switches.getValues()[name] === value,
      onPress: () => switches.setValues({ [name]: value }),
    };
  }

  return [
    ...SWITCH_GROUPS.map(({ title, name, options }) => ({
      title,
      controls: Object.entries(options).map((option) => createSwitchControl(name, ...option)),
    })),
    {
      title: 'Position',
      controls: [
        createSwitchControl('position', 'Not simulated', null),
        ...Object.entries(SIMULATED_FIXES).map(([label, fix]) => ({
          label,
          onPress: () => simulateFix(fix),
        })),
      ],
    },
    {
      title: 'Server',
      controls: Object.entries(SERVER_FAULTS).map(([label, faults]) => ({
        label,
        onPress: () => axios.put(api.resolveUrl('/dev/faults'), faults),
      })),
    },
  ];
}
