import type {Player} from '../../../app/services/audio';

export function createPlayer(): Player {
  let stopPlayback = () => {};
  return {
    play(url, speed) {
      stopPlayback();
      const audio = new Audio(url);
      audio.playbackRate = speed;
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
    async stop() {
      stopPlayback();
    },
  };
}
