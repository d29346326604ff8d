import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { CLOCK_CHANGES } from './timeZones/clockChanges';

const CHECK_FILE = path.join(__dirname, 'timeZones', 'checkTimeZone.js');

// Jest ignores a `TZ` that a test sets, so each time zone gets its own process.
test.each(Object.keys(CLOCK_CHANGES))(
  'the session cases, clock changes and properties hold in %s',
  async timeZone => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--require', 'tsx/cjs', '--test-reporter', 'tap', CHECK_FILE],
      { env: { ...process.env, TZ: timeZone } },
    ).catch(error => ({ stdout: error.stdout + error.stderr }));

    expect(stdout).toMatch(/^# pass [1-9]\d*\n# fail 0$/m);
  },
  120_000,
);
