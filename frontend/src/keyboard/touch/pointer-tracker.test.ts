import { createTestTracker, KEY_WIDTH } from './test-support/test-tracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('taps', () => {
  test('a key is highlighted on touch-down and typed on lift-off', () => {
    const { events, pressedKeys, pressKey } = createTestTracker();

    const pointer = pressKey('t');
    expect([[...pressedKeys], events]).toEqual([['t'], []]);

    pointer.release();
    expect([[...pressedKeys], events]).toEqual([[], ['tap t']]);
  });

  test.each([
    ['in touch-down order', [0, 1]],
    ['in reverse order', [1, 0]],
  ])('overlapping touches that lift %s commit in touch-down order', (_description, releaseOrder) => {
    const { events, pressKey } = createTestTracker();
    const pointers = [pressKey('t'), pressKey('y')];

    releaseOrder.forEach((index) => pointers[index].release());

    expect(events).toEqual(['tap t', 'tap y']);
  });

  test.each([
    [KEY_WIDTH / 2 + 7, 'tap t'],
    [KEY_WIDTH / 2 + 9, 'tap y'],
  ])('a pointer that rolls %d dp from the centre gives %s', (x, expectedEvent) => {
    const { events, pressKey } = createTestTracker({ isSwipeEnabled: false });
    const pointer = pressKey('t');

    pointer.move({ x });
    pointer.release();

    expect(events).toEqual([expectedEvent]);
  });

  test('a pointer that slides onto backspace deletes nothing', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('.');

    pointer.move({ x: KEY_WIDTH });
    pointer.release();

    expect(events).toEqual(['tap .']);
  });

  test('cancelled pointers type nothing and leave no key pressed', () => {
    const { tracker, events, pressedKeys, pressKey } = createTestTracker();
    pressKey('e');

    tracker.cancelAllPointers();
    jest.advanceTimersByTime(1000);

    expect([[...pressedKeys], events]).toEqual([[], []]);
  });
});

describe('long-press', () => {
  test('takes over the pointer after 300 ms', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('e');

    pointer.move({ x: KEY_WIDTH }, 300);
    pointer.release();

    expect(events).toEqual(['long-press e', 'long-press move', 'long-press commit']);
  });

  test('a held key without a long-press still types', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('t');

    jest.advanceTimersByTime(1000);
    pointer.release();

    expect(events).toEqual(['tap t']);
  });
});

describe('modifiers', () => {
  test('a modifier acts on touch-down', () => {
    const { events, pressKey } = createTestTracker();

    pressKey('shift');

    expect(events).toEqual(['down shift']);
  });

  test('a modifier stays down while another key is typed', () => {
    const { events, pressKey } = createTestTracker();
    const modifier = pressKey('shift');

    pressKey('t').release();
    modifier.release();

    expect(events).toEqual(['down shift', 'tap t', 'up shift']);
  });

  test('a modifier that lifts before the next key still applies to that key', () => {
    const { events, pressKey } = createTestTracker();
    const modifier = pressKey('shift');
    const letter = pressKey('t');

    modifier.release();
    letter.release();

    expect(events).toEqual(['down shift', 'up shift', 'tap t']);
  });

  test('sliding from a modifier to a key types that key once', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('shift');

    pointer.move({ x: KEY_WIDTH, y: -50 });
    pointer.release();

    expect(events).toEqual(['down shift', 'tap w', 'up shift']);
  });
});

describe('backspace', () => {
  test('repeats after 400 ms, every 50 ms', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('backspace');

    jest.advanceTimersByTime(500);
    pointer.release();
    jest.advanceTimersByTime(500);

    expect(events).toEqual(Array(3).fill('repeat character'));
  });

  test('deletes whole words after 3 s', () => {
    const { events, pressKey } = createTestTracker();
    pressKey('backspace');

    jest.advanceTimersByTime(3000);

    expect(events.slice(-2)).toEqual(['repeat character', 'repeat word']);
  });

  test('a drag to the left selects words and deletes them on lift-off', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('backspace');

    pointer.move({ x: -25 });
    pointer.move({ x: -60 }, 1000);
    pointer.release();

    expect(events).toEqual(['select 1', 'select 2', 'delete 2']);
  });

  test('a drag that returns to the key deletes nothing', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('backspace');

    pointer.move({ x: -25 });
    pointer.move({ x: 0 });
    pointer.release();

    expect(events).toEqual(['select 1', 'select 0', 'delete 0']);
  });
});

describe('space bar', () => {
  test('a drag moves the cursor one step per 10 dp and types no space', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('space');

    [-20, -50, -40].forEach((x) => pointer.move({ x }));
    pointer.release();

    expect(events).toEqual(['cursor -1', 'cursor -3', 'cursor 1']);
  });

  test('a short skid still types a space', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('space');

    pointer.move({ x: 15 });
    pointer.release();

    expect(events).toEqual(['tap space']);
  });
});

test('a sideways drag on a paged row turns one page and types nothing', () => {
  const { events, pressKey } = createTestTracker();
  const pointer = pressKey('5');

  [-40, -120].forEach((x) => pointer.move({ x }));
  pointer.release();

  expect(events).toEqual(['page 1']);
});

describe('swipe', () => {
  test('a fast stroke across letters reports its path from the touch-down', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('w');

    [15, 40, 80].forEach((x) => pointer.move({ x }));
    pointer.release();

    expect(events).toEqual(['swipe of 4 points']);
  });

  test('a slow slide types the key where it ends', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('t');

    [5, 20, 40].forEach((x) => pointer.move({ x }, 400));
    pointer.release();

    expect(events).toEqual(['tap y']);
  });

  test('a skid during fast tapping types the key of the touch-down', () => {
    const { events, pressKey } = createTestTracker();
    pressKey('q').release();
    jest.advanceTimersByTime(120);
    const pointer = pressKey('t');

    pointer.move({ x: KEY_WIDTH * 1.5 });
    pointer.release();

    expect(events).toEqual(['tap q', 'tap t']);
  });

  test('a second touch does not interrupt a swipe', () => {
    const { events, pressKey } = createTestTracker();
    const pointer = pressKey('w');
    pointer.move({ x: 40 });

    pressKey('p').release();
    pointer.move({ x: 80 });
    pointer.release();

    expect(events).toEqual(['swipe of 3 points']);
  });
});
