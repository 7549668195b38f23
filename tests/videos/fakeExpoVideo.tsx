// A stand-in for expo-video, written from its types. A test emits the player's events.
import { EventEmitter } from 'expo';
import { useImperativeHandle, useState } from 'react';

export const players = [];
export const enterFullscreen = jest.fn();

class FakePlayer extends EventEmitter {
  source = null;
  playing = false;
  currentTime = 0;

  async replaceAsync(source) {
    this.source = source;
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }
}

function createPlayer(setUp) {
  const player = new FakePlayer();
  setUp(player);
  players.push(player);
  return player;
}

export const useVideoPlayer = (_source, setUp) => useState(() => createPlayer(setUp))[0];

export function VideoView({ ref }) {
  useImperativeHandle(ref, () => ({ enterFullscreen }));
  return null;
}
