import * as fc from 'fast-check';
import { crashReportSchema, summarizeError } from './crash-reports.ts';

const ANDROID_STACK_LINE = '    at renderCard (address at index.android.bundle:1:48213)';

function buildError(stackLines: string[], message = 'failure') {
  return Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ...stackLines].join('\n'),
  });
}

test('summarizes a Hermes bytecode stack without its native frames', () => {
  const error = buildError([ANDROID_STACK_LINE, '    at map (native)']);

  expect(summarizeError(error)).toEqual({
    errorName: 'TypeError',
    stackFrames: ['renderCard@index.android.bundle:1:48213'],
  });
});

test('omits the installation directory of an iOS bundle', () => {
  const error = buildError([
    '    at ?anon_0_ (address at /private/var/containers/Bundle/Application/5F1C/A.app/main.jsbundle:1:77)',
  ]);

  expect(summarizeError(error).stackFrames).toEqual(['?anon_0_@main.jsbundle:1:77']);
});

test('omits a message line that resembles a frame', () => {
  const error = buildError([], 'Meet me\n    at Luigi (tonight:20:30)');

  expect(summarizeError(error).stackFrames).toEqual([]);
});

test('keeps the innermost 20 frames', () => {
  const error = buildError(Array.from({ length: 500 }, () => ANDROID_STACK_LINE));

  expect(summarizeError(error).stackFrames).toHaveLength(20);
});

test('reports only the type of a thrown string', () => {
  expect(summarizeError('private')).toEqual({ errorName: 'string', stackFrames: [] });
});

test('the summary of any error satisfies crashReportSchema', async () => {
  const textArbitrary = fc.string({ unit: 'binary' });
  await fc.assert(
    fc.property(textArbitrary, textArbitrary, (name, location) => {
      const error = Object.assign(buildError([`    at ${name} (${location}:1:2)`]), { name });
      const report = { platform: 'ios', appVersion: '1', isFatal: true, ...summarizeError(error) };

      expect(crashReportSchema.safeParse(report).success).toBe(true);
    }),
    { seed: 1 },
  );
});
