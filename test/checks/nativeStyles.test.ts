import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

const requireModule = createRequire(import.meta.url);

// These are also class names, but the source uses them as React Native style values.
const STYLE_VALUES = ['tabular-nums'];

/** Lists the classes that Tailwind generates for `platform` from the source, and the style sheet. */
function compileClasses(platform) {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: 'pipe',
  }).toString();
  const classNames = css
    .match(/(?<=^\s*\.)(\\.|[\w-])+/gm)
    .map(name => name.replaceAll('\\', ''));
  return { css, classNames };
}

function listClassNameWords() {
  const files = execFileSync('git', [
    'grep',
    '-il',
    'class',
    '--',
    'App.tsx',
    'src',
    'phone',
  ])
    .toString()
    .trim()
    .split('\n');
  const strings = files
    .filter(file => file.endsWith('.tsx'))
    .flatMap(file => readFileSync(file, 'utf8').match(/(["'`]).*?\1/g) ?? []);
  // A lone word, such as "table" or "fixed", is also a class, but is usually prose.
  return new Set(
    strings
      .flatMap(text => text.split(/[\s"'`]+/))
      .filter(word => word.includes('-') && !STYLE_VALUES.includes(word)),
  );
}

/** Autoprefixer adds prefixed copies of some properties, which native ignores without harm. */
function isCompiled(rule) {
  return (
    rule !== undefined &&
    (rule.warnings ?? []).every(({ property }) => property?.startsWith('-moz-'))
  );
}

test('every class in use compiles for native, unless it is marked web:', () => {
  const { cssToReactNativeRuntime } = requireModule(
    'react-native-css-interop/dist/css-to-rn',
  );
  const { cssToReactNativeRuntimeOptions } = requireModule(
    'nativewind/dist/metro/common',
  );
  const words = listClassNameWords();
  const usedClasses = compileClasses('web').classNames.filter(
    name => words.has(name) && !name.startsWith('web:'),
  );

  const { rules } = cssToReactNativeRuntime(
    compileClasses('ios').css,
    cssToReactNativeRuntimeOptions,
  );

  expect(usedClasses).toContain('bg-surface');
  expect(usedClasses.filter(name => !isCompiled(rules[name]))).toEqual([]);
});
