import type {Player} from '../../../app/services/audio';

export function createPlayer(): Player {
  let stopPlayback = () => {};
  let latestAudio: HTMLAudioElement | null = null;
  return {
    play(url, speed) {
      stopPlayback();
      const audio = new Audio(url);
      audio.playbackRate = speed;
      latestAudio = audio;
      return new Promise((resolve, reject) => {
        stopPlayback = () => {
          resolve();
          audio.pause();
        };
        audio.onended = () => resolve();
        audio.onerror = () => reject(new Error(audio.error?.message));
        audio.play().catch(reject);
      });
    },
    async setSpeed(speed) {
      if (latestAudio) {
        latestAudio.playbackRate = speed;
      }
    },
    async stop() {
      stopPlayback();
    },
  };
}
