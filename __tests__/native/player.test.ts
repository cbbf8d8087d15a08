import {advanceTime, AUDIO_URL, createAudio} from './createAudio';
import {
  DOWNLOAD_TIMEOUT_MS,
  END_TIMEOUT_MS,
  PROGRESS_TIMEOUT_MS,
} from '../../app/services/native/player';
import {downloads, listFiles, paths} from './doubles/fileAccess';

describe('download', () => {
  it('plays the downloaded file instead of the URL', async () => {
    const {sound, startPlayback} = createAudio();
    await startPlayback();
    expect(downloads[0].url).toBe(AUDIO_URL);
    expect(sound.startPlayer.mock.calls).toEqual([listFiles()]);
  });

  it('rejects an expired URL without playing the error body', async () => {
    const {finishDownload, sound, startDownload} = createAudio();
    const playback = await startDownload();
    await finishDownload(404);
    expect(playback.status).toBe('rejected');
    expect(sound.startPlayer).not.toHaveBeenCalled();
    expect(listFiles()).toEqual([]);
  });

  it('rejects if the server never responds', async () => {
    const playback = await createAudio().startDownload();
    await advanceTime(DOWNLOAD_TIMEOUT_MS);
    expect(playback.status).toBe('rejected');
  });

  it('is cancelled by stop', async () => {
    const {player, startDownload} = createAudio();
    const playback = await startDownload();
    await player.stop();
    await advanceTime();
    expect(downloads[0].cancel).toHaveBeenCalled();
    expect(playback.status).toBe('resolved');
  });

  it('discards a download that completes despite its cancellation', async () => {
    const {finishDownload, player, sound, startDownload} = createAudio();
    await startDownload();
    downloads[0].cancel.mockResolvedValue(undefined);
    await player.stop();
    await finishDownload();
    expect(sound.startPlayer).not.toHaveBeenCalled();
    expect(listFiles()).toEqual([]);
  });

  it('deletes the files of a killed process', async () => {
    paths.add('/cache/playback').add('/cache/playback/1.mp3');
    createAudio();
    await advanceTime();
    expect(listFiles()).toEqual([]);
  });
});

describe('speed', () => {
  it('is set on Android once the player exists', async () => {
    const {sound, startPlayback} = createAudio('android');
    await startPlayback(1.5);
    expect(sound).toMatchObject({isPlaying: true, speed: 1.5});
  });

  it('changes during a playback', async () => {
    const {player, sound, startPlayback} = createAudio('android');
    await startPlayback(1);
    await player.setSpeed(0.5);
    expect(sound).toMatchObject({isPlaying: true, speed: 0.5});
  });

  it('changes during the download, when Android has no player yet', async () => {
    const {finishDownload, player, sound, startDownload} =
      createAudio('android');
    await startDownload(1);
    await player.setSpeed(0.5);
    await finishDownload();
    expect(sound).toMatchObject({isPlaying: true, speed: 0.5});
  });

  it('is ignored after the playback has ended', async () => {
    const {player, sound, startPlayback} = createAudio('android');
    await startPlayback(1);
    sound.emitEnd();
    await advanceTime();
    await player.setSpeed(0.5);
    expect(sound.speed).toBe(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not carry over to the next playback on iOS', async () => {
    const {sound, startPlayback} = createAudio('ios');
    await startPlayback(2);
    await startPlayback(0.75);
    expect(sound.initialSpeed).toBe(0.75);
  });
});

describe('end of playback', () => {
  it('resolves and deletes the file on the end event', async () => {
    const {sound, startPlayback} = createAudio();
    const playback = await startPlayback();
    expect(playback.status).toBe('pending');
    sound.emitEnd();
    await advanceTime();
    expect(playback.status).toBe('resolved');
    expect(listFiles()).toEqual([]);
  });

  it('resolves after stop, which emits no end event', async () => {
    const {player, sound, startPlayback} = createAudio();
    const playback = await startPlayback();
    await player.stop();
    await advanceTime();
    expect(playback.status).toBe('resolved');
    expect(sound.isPlaying).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('times out after the duration at the chosen speed', async () => {
    const {sound, startPlayback} = createAudio();
    const playback = await startPlayback(0.5);
    sound.emitProgress(0, 50_000);
    await advanceTime(100_000);
    expect(playback.status).toBe('pending');
    await advanceTime(END_TIMEOUT_MS);
    expect(playback.status).toBe('resolved');
  });

  it('does not time out early after the speed is lowered', async () => {
    const {player, sound, startPlayback} = createAudio();
    const playback = await startPlayback(2);
    sound.emitProgress(0, 50_000);
    await player.setSpeed(0.5);
    await advanceTime(100_000);
    expect(playback.status).toBe('pending');
  });

  it('times out if the player emits no event at all', async () => {
    const playback = await createAudio().startPlayback();
    await advanceTime(PROGRESS_TIMEOUT_MS);
    expect(playback.status).toBe('resolved');
  });

  it('plays the last 100 ms on iOS', async () => {
    const {sound, startPlayback} = createAudio('ios');
    await startPlayback();
    sound.emitProgress(60, 3000);
    sound.emitProgress(2940, 3000);
    await advanceTime();
    expect(sound.isPlaying).toBe(true);
  });

  it('rejects and deletes a file that cannot be decoded', async () => {
    const {sound, startPlayback} = createAudio();
    sound.startPlayer.mockRejectedValueOnce(new Error('MediaPlayer error'));
    expect((await startPlayback()).status).toBe('rejected');
    expect(listFiles()).toEqual([]);
  });

  it('ends when another playback starts', async () => {
    const {startPlayback} = createAudio();
    const playbacks = [await startPlayback(), await startPlayback()];
    expect(playbacks).toEqual([{status: 'resolved'}, {status: 'pending'}]);
  });
});

describe('with the recorder', () => {
  it('stops before a recording starts', async () => {
    const {sound, startPlayback, startRecording} = createAudio();
    await startPlayback();
    await startRecording();
    expect(sound).toMatchObject({isPlaying: false, isRecording: true});
  });

  it('does not delay a recording by a download that ignores cancellation', async () => {
    const {sound, startDownload, startRecording} = createAudio();
    await startDownload();
    downloads[0].cancel.mockResolvedValue(undefined);
    await startRecording();
    expect(sound.isRecording).toBe(true);
  });

  it('waits until a recording has ended', async () => {
    const {recorder, sound, startPlayback, startRecording} = createAudio();
    await startRecording();
    await startPlayback();
    expect(sound.startPlayer).not.toHaveBeenCalled();
    await recorder.stop();
    await advanceTime();
    expect(sound.isPlaying).toBe(true);
  });

  it('can be stopped while it waits for a recording', async () => {
    const {player, recorder, sound, startPlayback, startRecording} =
      createAudio();
    await startRecording();
    const playback = await startPlayback();
    await player.stop();
    await advanceTime();
    expect(playback.status).toBe('resolved');
    await recorder.stop();
    await advanceTime();
    expect(sound.startPlayer).not.toHaveBeenCalled();
  });
});
