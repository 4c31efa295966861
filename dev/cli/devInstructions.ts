import { networkInterfaces } from 'node:os';

import { TEST_PASSWORD } from '../emulatorProject';
import { getTestEmail, WRITER_PROFILES } from '../seed/writers';

function getPhoneInstructions(metroPort: number): string[] {
  const urls = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${metroPort}`);
  if (urls.length === 0) {
    return [
      'Phone     This computer has no network address. Join the network of the phone.',
    ];
  }
  return [
    `Phone     In the development build, enter ${urls.join(' or ')}`,
    '          Anyone on this network can read and write the emulators.',
  ];
}

export function formatDevInstructions(
  metroPort: number,
  isPhoneEnabled: boolean
): string {
  return [
    '',
    'Couplet is running. Ctrl-C stops it and saves the data.',
    '',
    `Preview   http://localhost:${metroPort}`,
    ...(isPhoneEnabled
      ? getPhoneInstructions(metroPort)
      : ['Phone     Restart with: npm run dev -- --phone (see docs/development.md)']),
    '',
    `Test logins, all with the password ${TEST_PASSWORD}`,
    ...Object.entries(WRITER_PROFILES).map(
      ([name, { displayName }]) => `  ${getTestEmail(name).padEnd(22)}${displayName}`
    ),
    '',
  ].join('\n');
}
