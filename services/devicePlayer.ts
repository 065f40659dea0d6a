import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import type { PlayerEvent, TrackPlayer } from '@/lib/audio/trackPlayer';
import { createListeners } from '@/lib/listeners';

/** A refused start sends no status, so the player is asked whether it did start. */
const START_CHECK_MS = 150;
/** iOS can report that a track has stopped before it reports that it has finished. */
const END_MARGIN_MS = 100;

/** A loaded expo-audio player, held to one behaviour on iOS, Android and the web. */
export class DevicePlayer implements TrackPlayer {
  private readonly listeners = createListeners<PlayerEvent>();
  private readonly statusSubscription: { remove(): void };
  private state: 'resting' | 'playing' | 'released' = 'resting';
  private hasFailed = false;
  private volume = 1;
  /** The position while resting or seeking, when the platform's own cannot be trusted. */
  private heldMs = 0;
  private seeksUnderWay = 0;
  private startCheck: ReturnType<typeof setTimeout> | undefined;

  readonly subscribe = this.listeners.subscribe;

  constructor(
    private readonly native: AudioPlayer,
    readonly durationMs: number,
    private readonly title: string,
    private readonly free: () => void,
  ) {
    this.statusSubscription = native.addListener('playbackStatusUpdate', (status) =>
      this.onStatus(status),
    );
  }

  play(): void {
    if (this.state !== 'resting') return;
    if (this.heldMs >= this.durationMs) void this.seekTo(0);
    this.state = 'playing';
    this.startCheck = setTimeout(() => this.reportIfStopped(), START_CHECK_MS);
    try {
      this.applyVolume();
      this.native.play();
      this.keepAliveInBackground(true);
    } catch {
      // iOS throws during a call; the start check reports it.
    }
  }

  pause(): void {
    if (this.state !== 'playing') return;
    clearTimeout(this.startCheck);
    this.native.pause();
    this.heldMs = this.positionMs();
    this.state = 'resting';
    this.applyVolume();
    this.keepAliveInBackground(false);
  }

  async seekTo(ms: number): Promise<void> {
    if (this.state === 'released') return;
    this.heldMs = Math.min(Math.max(ms, 0), this.durationMs);
    this.seeksUnderWay += 1;
    try {
      // Without the two tolerances iOS lands wherever is quickest.
      await this.native.seekTo(this.heldMs / 1000, 0, 0);
    } catch {
      this.stopFor('failed');
    } finally {
      this.seeksUnderWay -= 1;
    }
  }

  positionMs(): number {
    const isRunning = this.state === 'playing' && this.seeksUnderWay === 0;
    return isRunning ? this.native.currentTime * 1000 : this.heldMs;
  }

  setVolume(volume: number): void {
    this.volume = volume;
    if (this.state !== 'released') this.applyVolume();
  }

  release(): void {
    if (this.state === 'released') return;
    this.pause();
    this.state = 'released';
    this.statusSubscription.remove();
    this.free();
  }

  private applyVolume(): void {
    // Phones resume after a call without asking: muted, nothing is heard before that is undone.
    // Safari on iOS ignores the volume, so silence needs `muted` there too.
    this.native.muted = this.state !== 'playing' || this.volume === 0;
    // Second, because unmuting on Android brings back the last volume above zero.
    this.native.volume = this.volume;
  }

  private onStatus(status: AudioStatus): void {
    if (status.error) {
      this.hasFailed = true;
      this.stopFor('failed');
    } else if (this.state === 'playing') {
      if (status.didJustFinish) this.stopFor('ended');
      else if (!status.playing) this.reportIfStopped();
    } else if (status.playing && !this.isStopped()) {
      this.native.pause();
      void this.seekTo(this.heldMs);
    }
  }

  private reportIfStopped(): void {
    if (this.hasFailed) return this.stopFor('failed');
    if (!this.isStopped()) return;
    this.stopFor(this.durationMs - this.positionMs() <= END_MARGIN_MS ? 'ended' : 'interrupted');
  }

  /** Asked afresh, since a status may predate our last call. Android is "paused" as it seeks. */
  private isStopped(): boolean {
    return !this.native.isBuffering && this.native.paused;
  }

  private stopFor(event: PlayerEvent): void {
    if (this.state === 'released') return;
    // Also at the end, where Android would otherwise play on as soon as it is rewound.
    this.pause();
    if (event === 'ended') this.heldMs = this.durationMs;
    this.listeners.notify(event);
  }

  /** Android stops background audio that has no media notification. */
  private keepAliveInBackground(isPlaying: boolean): void {
    if (Platform.OS === 'android') {
      this.native.setActiveForLockScreen(isPlaying, { title: this.title });
    }
  }
}
