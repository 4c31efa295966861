import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { pick } from 'es-toolkit';
import { build, context, type BuildOptions } from 'esbuild';

import { dependencies, version } from '../package.json';

const NODE_MAJOR_VERSION = '22';
/** The Firebase CLI loads these two itself, so they cannot be part of the bundle. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

interface BundleOptions {
  entryPath: string;
  outputDirectory: string;
}

function getBuildOptions({ entryPath, outputDirectory }: BundleOptions): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: `node${NODE_MAJOR_VERSION}`,
    external: [...EXTERNAL_PACKAGES],
    sourcemap: true,
    logLevel: 'warning',
  };
}

/** Cloud Build installs from this manifest, and cannot resolve workspace packages. */
async function writeManifest(outputDirectory: string): Promise<void> {
  const manifest = {
    name: 'couplet-functions-bundle',
    version,
    private: true,
    main: 'index.js',
    engines: { node: NODE_MAJOR_VERSION },
    dependencies: pick(dependencies, EXTERNAL_PACKAGES),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2)
  );
}

/** Writes a self-contained Cloud Functions source directory. */
export async function bundleFunctions(options: BundleOptions): Promise<void> {
  await writeManifest(options.outputDirectory);
  await build(getBuildOptions(options));
}

/** Bundles now and after each source change. Resolves to the function that stops watching. */
export async function watchFunctions(
  options: BundleOptions
): Promise<() => Promise<void>> {
  await bundleFunctions(options);
  const buildContext = await context(getBuildOptions(options));
  await buildContext.watch();
  return () => buildContext.dispose();
}
