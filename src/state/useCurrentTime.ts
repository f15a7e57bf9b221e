import { useEffect, useState } from "react";
import { AppState } from "react-native";

const UPDATE_INTERVAL_MS = 60_000;

/** The time, updated every minute and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return now;
}
