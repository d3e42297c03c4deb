import { toggleList, toggleStyle } from '@worksprig/core/blocks';
import { expect, test } from 'vitest';

/** `‹` and `›` mark the selection. */
function parseSelection(source) {
  return {
    text: source.replace(/[‹›]/g, ''),
    start: source.indexOf('‹'),
    end: source.indexOf('›') - 1,
  };
}

test.for([
  ['a ‹big day ›out', 'a **big day** out'],
  ['a bi‹›g day', 'a **big** day'],
  ['a **‹big›** day', 'a big day'],
  ['a ‹**big**› day', 'a big day'],
  ['‹- one\n- two›', '- **one**\n- **two**'],
  ['a ‹›', 'a **bold**'],
])('bold turns %j into %j', ([source, expected]) => {
  expect(toggleStyle(parseSelection(source), 'bold').text).toBe(expected);
});

test.for([
  ['Title\no‹ne\ntw›o', 'Title\n1. one\n2. two'],
  ['‹- one\n- two›', '1. one\n2. two'],
  ['‹1. one\n2. two›', 'one\ntwo'],
])('a numbered list turns %j into %j', ([source, expected]) => {
  expect(toggleList(parseSelection(source), 'numberedList').text).toBe(
    expected,
  );
});
