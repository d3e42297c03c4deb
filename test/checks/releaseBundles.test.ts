import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const SERVER_URL = 'https://work.example.com';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'worksprig-bundles-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function runBuildTool(...commandArguments) {
  execFileSync('npx', commandArguments, {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      WORKSPRIG_SERVER_URL: SERVER_URL,
    },
    stdio: 'pipe',
  });
}

/** The source files behind the bundles in `directory`, relative to the repository. */
function listSources(directory) {
  return readdirSync(directory)
    .filter(name => name.endsWith('.map'))
    .flatMap(
      name =>
        JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
    )
    .map(source => path.relative('.', path.resolve(directory, source)));
}

function expectNoStandIns(sources, expectedSource) {
  expect(sources).toContain(expectedSource);
  expect(sources.filter(source => /^(dev|test|bench)\//.test(source))).toEqual(
    [],
  );
}

// The platforms share NativeWind's cache, so they are bundled one after the other.
describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const directory = mkdtempSync(path.join(outputDirectory, platform));
  const bundlePath = path.join(directory, 'index.bundle');

  beforeAll(() => {
    const outputArguments = [
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ];
    runBuildTool(
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      ...outputArguments,
    );
  });

  test('holds nothing from dev, test or bench', () => {
    expectNoStandIns(listSources(directory), 'phone/phoneServices.ts');
  });

  test('holds the server address', () => {
    expect(readFileSync(bundlePath, 'utf8').includes(SERVER_URL)).toBe(true);
  });

  test('compiles with Hermes', () => {
    execFileSync(HERMES_COMPILER, [
      '-w',
      '-emit-binary',
      '-out',
      `${bundlePath}.hbc`,
      bundlePath,
    ]);

    expect(statSync(`${bundlePath}.hbc`).size).toBeGreaterThan(0);
  });
});

test('the web release holds nothing from dev, test or bench', () => {
  const directory = path.join(outputDirectory, 'web');
  runBuildTool('vite', 'build', '--sourcemap', '--outDir', directory);

  expectNoStandIns(
    listSources(path.join(directory, 'assets')),
    'web/webServices.ts',
  );
});

test('the server release holds nothing from dev, test or bench', () => {
  execFileSync('npm', ['run', 'build', '--workspace', 'server']);

  expectNoStandIns(listSources('server/dist'), 'server/src/main.ts');
});
