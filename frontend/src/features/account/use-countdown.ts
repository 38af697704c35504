import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

type Countdown = { remainingSeconds: number; restartCountdown: () => void };

/** Starts on mount. It follows the clock, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((currentTime - startTime) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(): void {
    const now = Date.now();
    setStartTime(now);
    setCurrentTime(now);
  }

  return { remainingSeconds, restartCountdown };
}
