/** Runs in the page. Watches the real camera, and adds the torch and motor that Chromium lacks. */
export function installHardware() {
  const tracks = [];
  const lit = new WeakSet();
  const liveTracks = () => tracks.filter(({ readyState }) => readyState === "live");
  const seen = { cameraRequests: 0, framesRead: 0, vibrations: [] };
  let warmUp;

  const hardware = {
    read: () => ({
      ...seen,
      camerasStarted: tracks.length,
      liveCameras: liveTracks().length,
      isTorchLit: liveTracks().some((track) => lit.has(track)),
    }),
    delayCamera() {
      warmUp = new Promise((resolve) => (hardware.releaseCamera = resolve));
    },
    setVisibility(value) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
  };
  window.hardware = hardware;
  navigator.vibrate = (pattern) => seen.vibrations.push(pattern) > 0;

  const grabFrame = window.createImageBitmap.bind(window);
  window.createImageBitmap = (source, ...options) => {
    if (source instanceof HTMLVideoElement) seen.framesRead += 1;
    return grabFrame(source, ...options);
  };

  // The blank page that a tab starts on has no media devices.
  const { mediaDevices } = navigator;
  if (!mediaDevices) return;
  const startCamera = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    seen.cameraRequests += 1;
    await warmUp;
    const stream = await startCamera(constraints);
    for (const track of stream.getTracks()) {
      tracks.push(track);
      track.getCapabilities = () => ({ torch: true });
      track.applyConstraints = async ({ advanced: [{ torch }] }) => {
        if (torch !== undefined) lit[torch ? "add" : "delete"](track);
      };
    }
    return stream;
  };
}
