import {advanceTime, createAudio} from './createAudio';
import {createFile, listFiles, paths} from './doubles/fileAccess';

describe('start', () => {
  it('records to a plain path in the cache directory', async () => {
    const {startRecording} = createAudio();
    await startRecording();
    expect(listFiles()).toEqual([
      expect.stringMatching(/^\/cache\/recordings\/[\w-]+\.m4a$/),
    ]);
  });

  it('passes a quality preset and no numeric setting', async () => {
    const {sound, startRecording} = createAudio();
    await startRecording();
    expect(sound.startRecorder).toHaveBeenCalledWith(
      expect.any(String),
      {AudioQuality: 'low'},
      true,
    );
  });

  it('recreates the directory after the system clears the cache', async () => {
    const {recorder, sound, startRecording} = createAudio();
    await startRecording();
    await recorder.stop();
    paths.clear();
    await startRecording();
    expect(sound.isRecording).toBe(true);
  });

  it('rejects during a recording and leaves that recording running', async () => {
    const {recorder, startRecording} = createAudio();
    await startRecording();
    await expect(recorder.start('ja-JP')).rejects.toThrow('during a recording');
    expect(await recorder.stop()).not.toBeNull();
  });

  it('rejects and deletes the file if the microphone is unavailable', async () => {
    const {recorder, sound} = createAudio();
    sound.startRecorder.mockImplementationOnce(async path => {
      createFile(path);
      throw new Error('Failed to start recording');
    });
    await expect(recorder.start('en-US')).rejects.toThrow('Failed to start');
    expect(listFiles()).toEqual([]);
  });

  it('works after a failed start', async () => {
    const {recorder, sound, startRecording} = createAudio();
    sound.startRecorder.mockRejectedValueOnce(new Error('Permission denied'));
    await expect(recorder.start('en-US')).rejects.toThrow();
    await startRecording();
    expect(sound.isRecording).toBe(true);
  });
});

describe('stop', () => {
  it('measures the duration from the moment the microphone is live', async () => {
    const {recorder, sound} = createAudio();
    sound.startDelayMs = 400;
    recorder.start('en-US');
    await advanceTime(3400);
    expect(await recorder.stop()).toEqual({
      uri: `file://${listFiles()[0]}`,
      durationSeconds: 3,
    });
  });

  it.each([-3_600_000, 3_600_000])(
    'measures the same duration if the clock changes by %d ms',
    async clockShiftMs => {
      const {recorder, startRecording} = createAudio();
      await startRecording();
      await advanceTime(3000);
      jest.setSystemTime(Date.now() + clockShiftMs);
      expect(await recorder.stop()).toMatchObject({durationSeconds: 3});
    },
  );

  it('can be followed by a start before it has resolved', async () => {
    const {recorder, sound, startRecording} = createAudio();
    await startRecording();
    const [recording] = await Promise.all([recorder.stop(), startRecording()]);
    expect(recording).not.toBeNull();
    expect(sound.isRecording).toBe(true);
  });

  it('waits for a late start and then releases the microphone', async () => {
    const {recorder, sound} = createAudio();
    sound.startDelayMs = 2000;
    recorder.start('en-US');
    await advanceTime(1000);
    const [recording] = await Promise.all([recorder.stop(), advanceTime(1000)]);
    expect(recording.durationSeconds).toBe(0);
    expect(sound.isRecording).toBe(false);
  });

  it('never returns the previous recording', async () => {
    const {recorder, startRecording} = createAudio();
    await startRecording();
    await recorder.stop();
    expect(await recorder.stop()).toBeNull();
  });

  it('resolves with null if the pending start fails', async () => {
    const {recorder, sound} = createAudio();
    sound.startRecorder.mockRejectedValueOnce(new Error('Permission denied'));
    const results = await Promise.allSettled([
      recorder.start('en-US'),
      recorder.stop(),
    ]);
    expect(results).toMatchObject([{status: 'rejected'}, {value: null}]);
  });

  it('discards a recording that Android rejects as too short', async () => {
    const {recorder, sound, startRecording} = createAudio('android');
    sound.isRecordingTooShort = true;
    await startRecording();
    expect(await recorder.stop()).toBeNull();
    expect(listFiles()).toEqual([]);
  });

  it('stops the metering timer that a rejected stop leaves running', async () => {
    const {recorder, sound, startRecording} = createAudio('android');
    sound.isRecordingTooShort = true;
    await startRecording();
    await recorder.stop();
    expect(sound.isMeteringTimerRunning).toBe(false);
  });
});

describe('subscribeToLevel', () => {
  it.each([
    ['android', -160, 0],
    ['android', -25, 0.5],
    ['android', 0, 1],
    ['ios', -160, 0],
    ['ios', -35, 0.5],
    ['ios', 0, 1],
  ] as const)('on %s maps %d dB to %d', async (platform, decibels, level) => {
    const {recorder, sound, startRecording} = createAudio(platform);
    const listener = jest.fn();
    recorder.subscribeToLevel(listener);
    await startRecording();
    sound.emitMetering(decibels);
    expect(listener.mock.calls).toEqual([[level]]);
  });

  it('keeps one subscriber when another unsubscribes', async () => {
    const {recorder, sound, startRecording} = createAudio();
    const [remainingListener, removedListener] = [jest.fn(), jest.fn()];
    recorder.subscribeToLevel(remainingListener);
    recorder.subscribeToLevel(removedListener)();
    await startRecording();
    sound.emitMetering(-30);
    expect(remainingListener).toHaveBeenCalledTimes(1);
    expect(removedListener).not.toHaveBeenCalled();
  });
});

describe('recorded files', () => {
  it('uploads a recording as an MP4 file part', async () => {
    const {recorder} = createAudio();
    const uri = 'file:///cache/recordings/1.m4a';
    expect(await recorder.createUploadPart({uri, durationSeconds: 1})).toEqual({
      uri,
      name: 'recording.m4a',
      type: 'audio/mp4',
    });
  });

  it('deletes one recording and keeps the other', async () => {
    const {recorder, startRecording} = createAudio();
    await startRecording();
    const first = await recorder.stop();
    await startRecording();
    const second = await recorder.stop();
    await recorder.deleteRecording(first);
    expect(listFiles().map(path => `file://${path}`)).toEqual([second.uri]);
  });

  it('ignores a recording that is already deleted', async () => {
    const {recorder} = createAudio();
    const recording = {
      uri: 'file:///cache/recordings/1.m4a',
      durationSeconds: 1,
    };
    await expect(recorder.deleteRecording(recording)).resolves.toBeUndefined();
  });

  it('deletes the recordings of a killed process, and no other cache file', async () => {
    paths
      .add('/cache/recordings')
      .add('/cache/recordings/1.m4a')
      .add('/cache/other.db');
    await createAudio().recorder.deleteAllRecordings();
    expect(listFiles()).toEqual(['/cache/other.db']);
  });
});
