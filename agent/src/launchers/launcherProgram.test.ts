import fc from 'fast-check';
import { deriveLauncherLabel } from './launcherProgram';

test('names any Flatpak reference after the last part of its id', () => {
  const names = fc.stringMatching(/^[A-Za-z][\w-]{0,29}$/);
  const prefixes = fc.constantFrom('', 'app/');
  const suffixes = fc.constantFrom('', '/x86_64/stable', '//24.08');
  const property = fc.property(names, prefixes, suffixes, (name, prefix, suffix) => {
    const reference = `${prefix}org.example.${name}${suffix}`;

    expect(deriveLauncherLabel(['flatpak', 'run', '--user', reference, 'a.iso'])).toBe(name);
  });

  fc.assert(property, { seed: 1 });
});

test('truncates any program name without splitting a character', () => {
  const names = fc.string({ unit: fc.constantFrom('a', '🎮'), minLength: 30 });
  const property = fc.property(names, (name) => {
    expect(deriveLauncherLabel([`/opt/${name}`])).toMatch(/^[a🎮]+$/u);
  });

  fc.assert(property, { seed: 1 });
});
