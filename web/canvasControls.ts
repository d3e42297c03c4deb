import type { Desktop } from '../src/services/desktop';

export const subscribeToWheel: Desktop['subscribeToWheel'] = (
  viewId,
  listener,
) => {
  const element = document.getElementById(viewId);
  if (!element) {
    throw new Error(`No element has viewId ${viewId}`);
  }
  const handleWheel = (event: WheelEvent) => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    listener({
      position: { x: event.clientX - left, y: event.clientY - top },
      delta: { x: event.deltaX, y: event.deltaY },
      hasShiftKey: event.shiftKey,
    });
  };
  element.addEventListener('wheel', handleWheel, { passive: false });
  return () => element.removeEventListener('wheel', handleWheel);
};

export const enterFullScreen: Desktop['enterFullScreen'] = onExit => {
  const handleChange = () => {
    if (!document.fullscreenElement) {
      onExit();
    }
  };
  document.addEventListener('fullscreenchange', handleChange);
  if (document.fullscreenEnabled) {
    // After a refusal the content still fills the window.
    document.documentElement.requestFullscreen().catch(() => {});
  }
  return () => {
    document.removeEventListener('fullscreenchange', handleChange);
    if (document.fullscreenElement) {
      document.exitFullscreen();
    }
  };
};

export function hasOpenDialog(): boolean {
  return document.querySelector('[aria-modal="true"]') !== null;
}
