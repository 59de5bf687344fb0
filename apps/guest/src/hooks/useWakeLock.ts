import { useEffect } from "react";

/** Keeps the screen awake while the caller is mounted. */
export function useWakeLock(): void {
  useEffect(() => ("wakeLock" in navigator ? acquireWakeLock() : playBlankVideo()), []);
}

function acquireWakeLock(): () => void {
  let sentinel: Promise<WakeLockSentinel | null> | undefined;
  // The browser releases the lock whenever the page is hidden, and refuses it on a low battery.
  const requestLock = (): void => {
    if (!document.hidden) sentinel = navigator.wakeLock.request("screen").catch(() => null);
  };
  requestLock();
  document.addEventListener("visibilitychange", requestLock);
  return () => {
    document.removeEventListener("visibilitychange", requestLock);
    void sentinel?.then((lock) => lock?.release());
  };
}

// Plain HTTP has no Wake Lock API, but browsers also stay awake for a video that fills the page.
function playBlankVideo(): () => void {
  const canvas = document.createElement("canvas");
  const video = document.createElement("video");
  Object.assign(video, { muted: true, autoplay: true, playsInline: true, ariaHidden: "true" });
  video.className = "pointer-events-none fixed inset-0 size-full opacity-0";
  video.srcObject = canvas.captureStream();
  document.body.append(video);
  // The stream emits a frame only when the canvas is painted.
  const timer = window.setInterval(() => canvas.getContext("2d")?.fillRect(0, 0, 1, 1), 1000);
  return () => {
    window.clearInterval(timer);
    video.remove();
  };
}
