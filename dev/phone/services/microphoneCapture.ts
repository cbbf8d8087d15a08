import type {Capture} from './recorder';

const SILENT_DECIBELS = -60;

export async function startMicrophoneCapture(): Promise<Capture> {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const mediaRecorder = new MediaRecorder(stream);
  const recordedData = new Promise<Blob>(resolve => {
    mediaRecorder.ondataavailable = event => resolve(event.data);
  });
  mediaRecorder.start();

  return {
    readLevel() {
      analyser.getFloatTimeDomainData(samples);
      const decibels = 20 * Math.log10(Math.max(...samples.map(Math.abs)));
      return Math.min(Math.max(1 - decibels / SILENT_DECIBELS, 0), 1);
    },
    async stop() {
      mediaRecorder.stop();
      stream.getTracks().forEach(track => track.stop());
      await context.close();
      const data = await recordedData;
      return data.size > 0 ? URL.createObjectURL(data) : null;
    },
  };
}
