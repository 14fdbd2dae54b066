export interface AllowedLauncher {
  label: string;
  argv: string[];
}

/** The usual native and Flatpak commands of the programs that people run beside Steam. */
export function listDefaultLaunchers(homeDirectory: string): AllowedLauncher[] {
  return [
    { label: 'RetroArch', argv: ['retroarch'] },
    { label: 'RetroArch', argv: ['flatpak', 'run', 'org.libretro.RetroArch'] },
    { label: 'Kodi', argv: ['kodi'] },
    { label: 'Kodi', argv: ['flatpak', 'run', 'tv.kodi.Kodi'] },
    { label: 'ES-DE', argv: ['es-de'] },
    // ES-DE ships as an AppImage rather than a Flatpak; EmuDeck installs it at this path.
    { label: 'ES-DE', argv: [`${homeDirectory}/Applications/ES-DE.AppImage`] },
    { label: 'Heroic', argv: ['heroic'] },
    { label: 'Heroic', argv: ['flatpak', 'run', 'com.heroicgameslauncher.hgl'] },
    { label: 'Lutris', argv: ['lutris'] },
    { label: 'Lutris', argv: ['flatpak', 'run', 'net.lutris.Lutris'] },
    { label: 'Moonlight', argv: ['moonlight'] },
    { label: 'Moonlight', argv: ['moonlight-qt'] },
    { label: 'Moonlight', argv: ['flatpak', 'run', 'com.moonlight_stream.Moonlight'] },
  ];
}
