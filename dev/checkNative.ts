import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from './stack/paths';

const PLATFORMS = ['ios', 'android'] as const;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const TEST_DIRECTORIES = ['dev', 'e2e', '__tests__', 'simulation', 'contract', 'server'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'triplicate-native-'));

function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source =>
    path.relative(ROOT_DIRECTORY, path.resolve(path.dirname(sourceMapPath), source)),
  );
}

function assertNoSourceFrom(directories: string[], sourceMapPaths: string[]): void {
  const sourcePaths = sourceMapPaths.flatMap(readSourcePaths);
  const mapList = sourceMapPaths.join(', ');
  assert(sourcePaths.includes('App.tsx'), `App.tsx is not in the source maps [${mapList}]`);
  const forbiddenPaths = sourcePaths.filter(source =>
    directories.includes(source.split(path.sep)[0]),
  );
  assert.deepEqual(forbiddenPaths, [], `[${mapList}] list code from ${directories.join(', ')}`);
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runCommand('react-native', [
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
  ]);
  assertNoSourceFrom([...TEST_DIRECTORIES, 'web'], [`${bundlePath}.map`]);

  const bytecodePath = `${bundlePath}.hbc`;
  const compilerDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const compilerPath = path.join(
    compilerDirectory,
    'hermesc',
    HERMESC_PATHS[process.platform] ?? '',
  );
  runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

function checkAutolinking(): void {
  const config: { dependencies: Record<string, { platforms: Record<string, unknown> }> } =
    JSON.parse(runCommand('react-native', ['config']));
  const libraries = Object.entries(config.dependencies);
  assert(libraries.length > 0, 'Autolinking found no native library');
  for (const [name, { platforms }] of libraries) {
    PLATFORMS.forEach(platform =>
      assert(platforms[platform], `${name} does not link on ${platform}`),
    );
  }
  console.log(`Autolinking: ${libraries.length} libraries on both platforms`);
}

function checkCodegen(): void {
  const outputPath = path.join(outputDirectory, 'codegen');
  runCommand('react-native', ['codegen', '--platform', 'all', '--outputPath', outputPath]);
  const fileCount = readdirSync(outputPath, { recursive: true }).length;
  assert(fileCount > 0, `Codegen wrote nothing to ${outputPath}`);
  console.log(`Codegen: ${fileCount} files and directories`);
}

function checkWebBuild(): void {
  const buildDirectory = path.join(outputDirectory, 'web');
  runCommand('npm', [
    'run',
    'build:web',
    '--',
    '--sourcemap',
    '--logLevel',
    'warn',
    '--outDir',
    buildDirectory,
    '--emptyOutDir',
  ]);
  const assetDirectory = path.join(buildDirectory, 'assets');
  const mapPaths = readdirSync(assetDirectory)
    .filter(fileName => fileName.endsWith('.js.map'))
    .map(fileName => path.join(assetDirectory, fileName));
  assertNoSourceFrom(TEST_DIRECTORIES, mapPaths);
  console.log('Web build: no development code');
}

try {
  checkAutolinking();
  checkCodegen();
  PLATFORMS.forEach(checkBundle);
  checkWebBuild();
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
