import { getEmulatorEnvironment } from '../../../dev/cli/emulators';
import { runProcess, type Environment } from '../../../dev/cli/processes';
import { runCommand, type CommandContext } from '../../../dev/cli/runCommand';
import { findChromiumPath } from './chromium';
import { findRunningStack } from './stackFile';
import { startStaticPreview } from './staticPreview';
import { createRunDirectory, loadFirestoreRules, startTestBackend } from './testBackend';

/** `database` is the Auth and Firestore emulators. */
type Service = 'database' | 'functions' | 'preview';

interface Suite {
  command: string;
  args: string[];
  projectArgs: string[];
  services: Service[];
}

function defineJestSuite(projectNames: string[], services: Service[]): Suite {
  return {
    command: 'jest',
    args: [],
    projectArgs: ['--selectProjects', ...projectNames],
    services,
  };
}

function definePlaywrightSuite(projectNames: string[]): Suite {
  return {
    command: 'playwright',
    args: ['test'],
    projectArgs: ['--project', ...projectNames],
    services: ['database', 'functions', 'preview'],
  };
}

/**
 * For suites that use Firestore's client SDK in Node: the emulator delays or corrupts their
 * listen streams while another file commits. The memory limit keeps the files in a worker process.
 */
const SERIAL_JEST_ARGS = ['--maxWorkers=1', '--workerIdleMemoryLimit=2GB'];

const SUITES: Record<string, Suite> = {
  unit: defineJestSuite(['unit', 'unit-app'], []),
  rules: { ...defineJestSuite(['rules'], ['database']), args: SERIAL_JEST_ARGS },
  functions: defineJestSuite(['functions'], ['database']),
  storage: defineJestSuite(['storage'], ['database']),
  screens: {
    ...defineJestSuite(['ios', 'android'], ['database', 'functions']),
    args: SERIAL_JEST_ARGS,
  },
  e2e: definePlaywrightSuite(['e2e']),
  screenshots: definePlaywrightSuite(['390x844', '320x568']),
  bench: {
    command: 'playwright',
    args: ['test', '--config=benchmarks'],
    projectArgs: [],
    services: ['database', 'functions', 'preview'],
  },
};

function getSuite(name: string): Suite {
  const suite = SUITES[name];
  if (!suite) {
    throw new Error(`suite ${name} is not one of ${Object.keys(SUITES).join(', ')}`);
  }
  return suite;
}

/** Starts the services that no running test stack provides, and returns their addresses. */
async function startServices(
  context: CommandContext,
  services: readonly Service[]
): Promise<Environment> {
  if (services.length === 0) {
    return {};
  }
  // Looked up first, so that a missing browser is reported before the slow steps.
  const chromiumPath = services.includes('preview') ? findChromiumPath() : undefined;
  const stack = await findRunningStack();
  const runDirectory = await createRunDirectory(context);
  const functionsMode = services.includes('functions') ? 'build' : 'none';
  const [ports, previewUrl] = await Promise.all([
    stack?.ports ?? startTestBackend(context, runDirectory, functionsMode),
    chromiumPath && (stack?.previewUrl ?? startStaticPreview(context, runDirectory)),
  ]);
  await loadFirestoreRules(ports);

  const environment = getEmulatorEnvironment(ports);
  if (!chromiumPath || !previewUrl) {
    return environment;
  }
  return {
    ...environment,
    CHROMIUM_PATH: chromiumPath,
    PREVIEW_URL: previewUrl,
    PREVIEW_SERVER: stack?.previewUrl ? 'metro' : 'static',
  };
}

// Usage: runTests.ts <suite>[,<suite>...] [arguments for Jest or Playwright]
void runCommand(async (context) => {
  const [suiteNames = '', ...extraArgs] = process.argv.slice(2);
  const suites = suiteNames.split(',').map(getSuite);
  const environment = await startServices(
    context,
    suites.flatMap(({ services }) => services)
  );
  for (const { command, args, projectArgs } of suites) {
    // The project options take lists, so they come last, after any file pattern.
    const allArgs = [...args, ...extraArgs, ...projectArgs];
    await runProcess(context, { command, args: allArgs, environment });
  }
});
