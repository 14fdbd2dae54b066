import { buildArgv } from './buildArgv';

test('fills a placeholder inside an argument', () => {
  expect(buildArgv(['journalctl', '--unit={unit}'], { unit: 'sddm.service' })).toEqual([
    'journalctl',
    '--unit=sddm.service',
  ]);
});

test('repeats an argument for each element of an array value', () => {
  expect(buildArgv(['--setenv={environment}'], { environment: ['A=1', 'B=2'] })).toEqual([
    '--setenv=A=1',
    '--setenv=B=2',
  ]);
});

test.each(['a b; reboot', '$& $$', '{other}'])('keeps the value %j literal', (value) => {
  expect(buildArgv(['{value}'], { value, other: 'expanded' })).toEqual([value]);
});

test('throws when a placeholder has no value', () => {
  expect(() => buildArgv(['--unit={unit}'], {})).toThrow('name=unit');
});
