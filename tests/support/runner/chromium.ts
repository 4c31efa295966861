import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const names = configuredPath ? [configuredPath] : EXECUTABLE_NAMES;
  const executablePath = names
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found as ${names.join(', ')}. Install it, or set CHROMIUM_PATH to its executable.`
    );
  }
  return executablePath;
}
