import { spawnSync } from 'node:child_process';
import { parseAlmanacOptions } from '../../scripts/lib/almanacOptions';

const MOSCOW_FLAGS = ['--lat=55,75', '--lon=37.62'];
const runAlmanac = (...flags) => spawnSync('npm', ['run', '-s', 'almanac', '--', ...flags], { encoding: 'utf8' });

test('prints a table by default', () => {
    expect(runAlmanac(...MOSCOW_FLAGS, '--from=2027-02-17', '--days=1').stdout).toMatch(
        /2027-02-17 +07:50:23 +12:43:30 +17:37:31 .*Bhaimi Ekadashi; Full fast/,
    );
});

test('--json prints days in the reference format', () => {
    expect(JSON.parse(runAlmanac(...MOSCOW_FLAGS, '--from=2027-02-17', '--days=1', '--json').stdout)).toMatchObject({
        place: { latitude: 55.75, timeZone: 'Europe/Moscow' },
        days: [
            {
                date: '2027-02-17',
                solarNoon: '2027-02-17T09:43:30Z',
                masa: 'madhava',
                ekadashi: 'bhaimi',
                fast: 'ekadashi',
            },
        ],
    });
});

test('--alerts prints the plan', () => {
    const { alerts } = JSON.parse(
        runAlmanac(...MOSCOW_FLAGS, '--alerts', '--now=2027-02-16T08:00:00Z', '--json').stdout,
    );
    expect(alerts).toHaveLength(60);
    expect(alerts[0]).toMatchObject({ fireAt: '2027-02-16T09:00:00Z', type: 'festivalEve', date: '2027-02-17' });
});

test('bad input gives one line on standard error and a non-zero exit code', () => {
    expect(runAlmanac('--lat=91', '--lon=0')).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringMatching(/^--lat: .*\n$/),
    });
});

test.each([
    '--lon=5 5',
    '--zone=Mars/Olympus',
    '--from=2027-02-30',
    '--days=0',
    '--days=99999',
    '--now=2027-01-07T09:00',
    '--now=2027-02-30T09:00Z',
])('%s is refused by name', (flag) => {
    expect(() => parseAlmanacOptions([...MOSCOW_FLAGS, flag])).toThrow(`${flag.split('=')[0]}: `);
});
