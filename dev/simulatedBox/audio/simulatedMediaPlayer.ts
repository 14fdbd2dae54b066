import type { BusReply } from '../systemd/messageBus';

const TRACK_TITLES = ['Lanterns at Low Tide', 'Night Ferry', 'Salt and Static'];
const ARTIST = 'The Harbour Lights';

/** An MPRIS player that starts by playing the first track of a repeating playlist. */
export class SimulatedMediaPlayer {
  isPlaying = true;

  private trackIndex = 0;

  getTitle(): string {
    return TRACK_TITLES.at(this.trackIndex % TRACK_TITLES.length) ?? '';
  }

  callMethod(methodName: string): BusReply | null {
    if (methodName === 'GetAll') return { type: 'a{sv}', data: [this.getProperties()] };
    if (methodName === 'PlayPause') this.isPlaying = !this.isPlaying;
    if (methodName === 'Next') this.trackIndex++;
    if (methodName === 'Previous') this.trackIndex--;
    return null;
  }

  private getProperties(): object {
    const metadata = {
      'mpris:length': { type: 'x', data: 214_000_000 },
      'xesam:title': { type: 's', data: this.getTitle() },
      'xesam:artist': { type: 'as', data: [ARTIST] },
    };
    return {
      PlaybackStatus: { type: 's', data: this.isPlaying ? 'Playing' : 'Paused' },
      Metadata: { type: 'a{sv}', data: metadata },
      CanGoNext: { type: 'b', data: true },
      CanGoPrevious: { type: 'b', data: true },
    };
  }
}
