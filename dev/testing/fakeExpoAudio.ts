import type { AudioMode, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import { createListeners } from '@/lib/listeners';

/** Stands in for expo-audio's native player, with the habits that its Swift and Kotlin show. */
class FakeNativePlayer {
  readonly isBuffering = false;
  duration = 0;
  paused = true;
  isOnLockScreen = false;
  isRemoved = false;
  isReleased = false;
  isInCall = false;

  private readonly listeners = createListeners<Partial<AudioStatus>>();
  private from = 0;
  private since = 0;
  private isMuted = false;
  private level = 1;

  constructor(readonly uri: string) {
    setTimeout(() => {
      if (uri.includes('corrupt')) return this.report({ error: 'Cannot decode' });
      if (uri.includes('stalled')) return;
      this.duration = 25;
      this.report({ isLoaded: true, duration: this.duration });
    }, 20);
  }

  get currentTime(): number {
    if (this.isReleased) throw new Error('The player has been released.');
    return Math.min(
      this.from + (this.paused ? 0 : (Date.now() - this.since) / 1000),
      this.duration,
    );
  }

  /** What the audience hears, from 0 to 1. */
  get loudness(): number {
    return this.paused || this.isMuted ? 0 : this.level;
  }

  set muted(isMuted: boolean) {
    this.isMuted = isMuted;
  }

  /** Android forgets a volume of 0 that is set while it is muted. */
  set volume(level: number) {
    if (Platform.OS !== 'android' || !this.isMuted || level > 0) this.level = level;
  }

  play(): void {
    if (this.isInCall) throw new Error('The audio session could not be activated.');
    this.carryOn(this.currentTime, false);
  }

  pause(): void {
    this.carryOn(this.currentTime, true);
  }

  async seekTo(seconds: number): Promise<void> {
    this.carryOn(seconds, this.paused);
  }

  /** At the end iOS pauses, and says so first. Android would play on from a rewind. */
  finish(): void {
    this.carryOn(this.duration, Platform.OS === 'ios');
    this.report({ playing: false, didJustFinish: true });
  }

  report(status: Partial<AudioStatus>): void {
    setTimeout(() => this.listeners.notify(status), 5);
  }

  addListener(_: string, listener: (status: Partial<AudioStatus>) => void): { remove(): void } {
    return { remove: this.listeners.subscribe(listener) };
  }

  setActiveForLockScreen(isActive: boolean): void {
    this.isOnLockScreen = isActive;
  }

  remove(): void {
    this.isRemoved = true;
  }

  release(): void {
    this.isReleased = true;
  }

  private carryOn(seconds: number, paused: boolean): void {
    [this.from, this.since, this.paused] = [seconds, Date.now(), paused];
    this.report({ playing: !paused });
  }
}

export const device: { players: FakeNativePlayer[]; mode?: AudioMode } = { players: [] };

export function createAudioPlayer({ uri }: { uri: string }): FakeNativePlayer {
  const player = new FakeNativePlayer(uri);
  device.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode: AudioMode): Promise<void> {
  device.mode = mode;
}
