import {useEffect, useState} from 'react';

/** Counts down by the clock, because timers pause while the app is in the background. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    function updateRemainingSeconds() {
      const elapsedSeconds = Math.round((Date.now() - startTime) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }
    updateRemainingSeconds();
    const intervalId = setInterval(updateRemainingSeconds, 1000);
    return () => clearInterval(intervalId);
  }, [durationSeconds, startTime]);

  return {remainingSeconds, restartCountdown: () => setStartTime(Date.now())};
}
